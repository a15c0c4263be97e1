import type { PromptSegment } from '@/services/voice/prompt';
import { offersService, type RankedCentre } from '@domain/centre-selection';
import type { CentreService } from '@domain/team';

/** A straight-line distance is too rough for decimals, and "0 km" would read as "here". */
export function roundDistanceKm(distanceKm: number): number {
  return Math.max(1, Math.round(distanceKm));
}

/** Says the centre's name and distance, and whether it offers `requiredService`. */
export function buildCentrePrompt(
  centre: RankedCentre,
  requiredService: CentreService | null,
): PromptSegment[] {
  const segments: PromptSegment[] = [{ name: centre.name }];
  if (centre.distanceKm !== null) {
    const distanceKm = roundDistanceKm(centre.distanceKm);
    if (distanceKm === 1) segments.push('referral.voice.oneKilometre');
    else
      segments.push('referral.voice.distancePrefix', distanceKm, 'referral.voice.distanceSuffix');
  }
  if (requiredService === null) return segments;
  if (offersService(centre, requiredService)) {
    return [...segments, `referral.voice.services.${requiredService}`];
  }
  // Any centre can assess a moderate case, so only missing therapeutic care is a warning.
  if (requiredService === 'supplementaryFeeding') return segments;
  return [...segments, 'referral.voice.mayLackService'];
}
