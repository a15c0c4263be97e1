import { buildAssessment } from '../test/factories/records';
import {
  calculateDistanceKm,
  findSuitableCentre,
  getRequiredService,
  rankCentres,
} from './centre-selection';

const ORIGIN = { lat: 0, lng: 32 };
const KM_PER_DEGREE = 111.195;

function buildCentre(name, distanceKm, services = []) {
  const position =
    distanceKm === null ? { lat: null, lng: null } : { lat: distanceKm / KM_PER_DEGREE, lng: 32 };
  return { id: name, name, services, phone: null, ...position };
}

const selectCentreName = (centres, findings) =>
  findSuitableCentre(rankCentres(centres, ORIGIN), buildAssessment(findings))?.name;

it.each([
  [{ lat: 1, lng: 32 }, ORIGIN, 111.2],
  [{ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111.2],
  [{ lat: 60, lng: 0 }, { lat: 60, lng: 1 }, 55.6],
  [ORIGIN, ORIGIN, 0],
])('the distance from %j to %j is %d km', (start, end, expectedKm) => {
  expect(calculateDistanceKm(start, end)).toBeCloseTo(expectedKm, 1);
});

describe('rankCentres', () => {
  const centres = [buildCentre('A', null), buildCentre('C', 2), buildCentre('B', 9)];

  it('puts the nearest first and those without coordinates last', () => {
    expect(rankCentres(centres, ORIGIN).map(({ name }) => name)).toEqual(['C', 'B', 'A']);
  });

  it('orders by name when the origin is unknown', () => {
    expect(rankCentres(centres, null).map(({ name }) => name)).toEqual(['A', 'B', 'C']);
  });
});

it.each([
  [{ dangerSigns: ['convulsions'] }, 'inpatientCare'],
  [{ muacMm: 110, oedema: true }, 'inpatientCare'],
  [{ ageMonths: 4, oedema: true }, 'inpatientCare'],
  [{ muacMm: 110 }, 'outpatientCare'],
  [{ oedema: true }, 'outpatientCare'],
  [{ muacMm: 120 }, 'supplementaryFeeding'],
  [{ ageMonths: 4 }, null],
  [{ ageMonths: 62, oedema: true }, null],
  [{ muacMm: null, missingMuacReason: 'cannotMeasure' }, null],
])('a child with %j needs the service %s', (findings, expectedService) => {
  expect(getRequiredService(buildAssessment(findings))).toBe(expectedService);
});

describe('findSuitableCentre', () => {
  const unknown = buildCentre('Unknown services', 1, null);
  const clinic = buildCentre('Clinic', 5, ['outpatientCare']);
  const hospital = buildCentre('Hospital', 30, ['inpatientCare']);

  it('skips nearer centres that lack the service', () => {
    const findings = { dangerSigns: ['convulsions'] };
    expect(selectCentreName([unknown, clinic, hospital], findings)).toBe('Hospital');
  });

  it('accepts inpatient care for a child who needs outpatient care', () => {
    expect(selectCentreName([unknown, hospital], { muacMm: 110 })).toBe('Hospital');
  });

  it('falls back to the nearest centre when none lists the service', () => {
    expect(selectCentreName([clinic, unknown], { muacMm: 120 })).toBe('Unknown services');
  });

  it.each([
    [14, 'Feeding'],
    [16, 'Clinic'],
  ])('with supplementary feeding at %d km and a clinic at 5 km selects %s', (km, expectedName) => {
    const feeding = buildCentre('Feeding', km, ['supplementaryFeeding']);
    expect(selectCentreName([clinic, feeding], { muacMm: 120 })).toBe(expectedName);
  });

  it('returns undefined when there are no centres', () => {
    expect(selectCentreName([], { muacMm: 110 })).toBeUndefined();
  });
});
