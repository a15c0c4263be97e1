import { getRequiredUrgency } from './assessment-result';
import { SCREENING_AGE_RANGE_MONTHS } from './limits';
import type { Assessment, ReferralReason } from './records';
import type { CentreService, HealthCentre } from './team';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface RankedCentre extends HealthCentre {
  /** Null when the centre or the origin has no coordinates. */
  distanceKm: number | null;
}

type ReferralFindings = Pick<Assessment, 'ageMonths' | 'referralReasons'>;

const EARTH_RADIUS_KM = 6371;

/** Any centre can assess a moderate case, so supplementary feeding justifies only a short detour. */
const MAX_FEEDING_DETOUR_KM = 10;

const SEVERE_REASONS: ReferralReason[] = ['tooThin', 'severeMuac', 'severeWasting'];
const MODERATE_REASONS: ReferralReason[] = ['moderateMuac', 'moderateWasting', 'severeUnderweight'];

export function toCoordinates({ lat, lng }: Pick<HealthCentre, 'lat' | 'lng'>): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceKm(start: Coordinates, end: Coordinates): number {
  const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(end.lat - start.lat) / 2) ** 2 +
    Math.cos(toRadians(start.lat)) *
      Math.cos(toRadians(end.lat)) *
      Math.sin(toRadians(end.lng - start.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Orders `centres` nearest first. Those with no distance follow, by name. */
export function rankCentres(centres: HealthCentre[], origin: Coordinates | null): RankedCentre[] {
  return centres
    .map((centre) => {
      const position = toCoordinates(centre);
      const distanceKm = origin && position ? calculateDistanceKm(origin, position) : null;
      return { ...centre, distanceKm };
    })
    .sort(
      (first, second) =>
        (first.distanceKm ?? Number.MAX_VALUE) - (second.distanceKm ?? Number.MAX_VALUE) ||
        first.name.localeCompare(second.name),
    );
}

/** Returns the service that the child needs, or null when any centre can assess the child. */
export function getRequiredService({
  ageMonths,
  referralReasons,
}: ReferralFindings): CentreService | null {
  const hasOedema = referralReasons.includes('oedema');
  const isSevere = referralReasons.some((reason) => SEVERE_REASONS.includes(reason));

  if (referralReasons.includes('dangerSign') || (hasOedema && isSevere)) return 'inpatientCare';
  if (ageMonths < SCREENING_AGE_RANGE_MONTHS.min) {
    return getRequiredUrgency(referralReasons) === 'urgent' ? 'inpatientCare' : null;
  }
  if (ageMonths > SCREENING_AGE_RANGE_MONTHS.max) return null;
  if (hasOedema || isSevere) return 'outpatientCare';
  return referralReasons.some((reason) => MODERATE_REASONS.includes(reason))
    ? 'supplementaryFeeding'
    : null;
}

/** A centre with inpatient care also treats a child who needs only outpatient care. */
export function offersService({ services }: HealthCentre, service: CentreService): boolean {
  if (services === null) return false;
  return (
    services.includes(service) ||
    (service === 'outpatientCare' && services.includes('inpatientCare'))
  );
}

/**
 * Returns the nearest of `rankedCentres` that offers the service that the child needs. When none
 * does, it returns the nearest centre, which can refer the child onward.
 */
export function findSuitableCentre(
  rankedCentres: RankedCentre[],
  findings: ReferralFindings,
): RankedCentre | undefined {
  const [nearest] = rankedCentres;
  const service = getRequiredService(findings);
  const match = service && rankedCentres.find((centre) => offersService(centre, service));
  if (!nearest || !match) return nearest;
  if (service !== 'supplementaryFeeding' || nearest.distanceKm === null) return match;

  const detourKm = (match.distanceKm ?? Infinity) - nearest.distanceKm;
  return detourKm <= MAX_FEEDING_DETOUR_KM ? match : nearest;
}
