import { eq } from 'drizzle-orm';
import * as z from 'zod';

import { CENTRE_SERVICES, type HealthCentre, type Village } from '@domain/team';

import type { Database } from '../database/database';
import { centres, villages } from '../database/schema/teams';
import {
  allowEmpty,
  createCell,
  createKeywordCell,
  createNumberCell,
  nameCell,
  splitList,
} from '../tables/cells';
import { readTable } from '../tables/read-table';
import { listVillages } from '../team/villages';
import { createPhoneCell, idCell, PHONE_HEADERS } from './import-cells';
import { ID_HEADER } from './plan-import';
import { type ImportRequest, type ImportResult, runImport } from './run-import';

type Coordinates = Partial<Pick<Village, 'lat' | 'lng'>>;

/** About 2 km. Two locations with one name that are further apart are different locations. */
const SAME_LOCATION_DEGREES = 0.02;

const LOCATION_HEADERS = {
  id: [ID_HEADER],
  lat: ['latitude', 'lat'],
  lng: ['longitude', 'lng', 'long', 'lon'],
};

const locationRowSchema = z
  .object({
    id: idCell.optional(),
    name: nameCell,
    lat: allowEmpty(createNumberCell({ min: -90, max: 90 })).optional(),
    lng: allowEmpty(createNumberCell({ min: -180, max: 180 })).optional(),
  })
  .refine(({ lat, lng }) => typeof lat !== 'number' || typeof lng === 'number', {
    path: ['lng'],
    error: 'a longitude is required with a latitude',
  })
  .refine(({ lat, lng }) => typeof lng !== 'number' || typeof lat === 'number', {
    path: ['lat'],
    error: 'a latitude is required with a longitude',
  })
  // Facility lists write 0, 0 for a position that was never taken.
  .overwrite((row) =>
    !row.lat && !row.lng && ('lat' in row || 'lng' in row) ? { ...row, lat: null, lng: null } : row,
  );

const serviceCell = createKeywordCell({
  ITC: 'inpatientCare',
  inpatient: 'inpatientCare',
  'inpatient care': 'inpatientCare',
  'inpatient therapeutic care': 'inpatientCare',
  OTC: 'outpatientCare',
  outpatient: 'outpatientCare',
  'outpatient care': 'outpatientCare',
  'outpatient therapeutic care': 'outpatientCare',
  SFP: 'supplementaryFeeding',
  'supplementary feeding': 'supplementaryFeeding',
  'supplementary feeding programme': 'supplementaryFeeding',
  none: null,
});

const servicesCell = createCell('"none" or a list of ITC, OTC and SFP', (text) => {
  const services = z.array(serviceCell).safeParse(splitList(text)).data;
  return services && CENTRE_SERVICES.filter((service) => services.includes(service));
});

function isSameLocation(first: Coordinates, second: Coordinates): boolean {
  return (['lat', 'lng'] as const).every((axis) => {
    const [firstDegrees, secondDegrees] = [first[axis] ?? null, second[axis] ?? null];
    return (
      firstDegrees === null ||
      secondDegrees === null ||
      Math.abs(firstDegrees - secondDegrees) <= SAME_LOCATION_DEGREES
    );
  });
}

export async function importVillages(
  database: Database,
  request: ImportRequest,
): Promise<ImportResult<Omit<Village, 'teamId'>>> {
  const table = await readTable(request.filePath, {
    rowSchema: locationRowSchema,
    headers: { ...LOCATION_HEADERS, name: ['name', 'village', 'village name'] },
  });
  return runImport<Omit<Village, 'teamId'>>(database, request, villages, async (transaction) => ({
    table,
    storedRecords: await listVillages(transaction, request.team.id),
    rules: { defaults: { lat: null, lng: null }, isSameEntity: isSameLocation },
  }));
}

export async function importCentres(
  database: Database,
  request: ImportRequest,
): Promise<ImportResult<HealthCentre>> {
  const nouns = ['centre', 'center', 'facility'].flatMap((noun) => [noun, `health ${noun}`]);
  const table = await readTable(request.filePath, {
    rowSchema: locationRowSchema.safeExtend({
      services: allowEmpty(servicesCell).optional(),
      phone: createPhoneCell(request.team.country).optional(),
    }),
    headers: {
      ...LOCATION_HEADERS,
      name: ['name', ...nouns, ...nouns.map((noun) => `${noun} name`)],
      phone: PHONE_HEADERS,
    },
  });
  return runImport<HealthCentre>(database, request, centres, async (transaction) => ({
    table,
    storedRecords: await transaction
      .select()
      .from(centres)
      .where(eq(centres.teamId, request.team.id)),
    rules: {
      defaults: { lat: null, lng: null, services: null, phone: null },
      isSameEntity: isSameLocation,
    },
  }));
}
