import { readFile } from 'node:fs/promises';

import * as z from 'zod';

import { SEXES } from '@domain/records';

import { toMatchKey } from '../tables/cells';
import { InputError } from '../tables/input-error';
import type { Period } from './period';
import { AGE_BANDS, INDICATORS, type SummaryRow } from './summary';

const identifierSchema = z.string().trim().min(1);
const identifiersSchema = z.record(z.string(), identifierSchema).default({});
const CATEGORIES = SEXES.flatMap((sex) => AGE_BANDS.map((ageBand) => `${sex} ${ageBand}`));

const mappingSchema = z.strictObject({
  dataSet: identifierSchema.optional(),
  attributeOptionCombo: identifierSchema.optional(),
  /** Keyed by name or id. A village that is not listed takes its team's organisation unit. */
  orgUnits: z.strictObject({ villages: identifiersSchema, teams: identifiersSchema }),
  dataElements: z
    .partialRecord(z.enum(INDICATORS), identifierSchema)
    .refine((elements) => Object.keys(elements).length > 0, 'Expected at least one indicator'),
  /** Omitted when the data elements are not disaggregated. */
  categoryOptionCombos: z.record(z.enum(CATEGORIES), identifierSchema).optional(),
});

export type Dhis2Mapping = z.infer<typeof mappingSchema>;

interface DataValue {
  dataElement: string;
  categoryOptionCombo?: string;
  period: string;
  orgUnit: string;
  value: string;
}

export interface DataValueSet {
  dataSet?: string;
  attributeOptionCombo?: string;
  dataValues: DataValue[];
}

export async function readDhis2Mapping(filePath: string): Promise<Dhis2Mapping> {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
    return mappingSchema.parse(JSON.parse(text));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new InputError(`${filePath} is not a valid mapping file:\n${cause}`);
  }
}

function createLookup(identifiers: Record<string, string>): (key: string) => string | undefined {
  const entries = new Map(Object.entries(identifiers).map(([key, id]) => [toMatchKey(key), id]));
  return (key) => entries.get(toMatchKey(key));
}

/** Throws an `InputError` if a village has no organisation unit, or shares a name that has one. */
function mapVillagesToOrgUnits(
  rows: SummaryRow[],
  { orgUnits }: Dhis2Mapping,
): Map<string, string | undefined> {
  const findVillageUnit = createLookup(orgUnits.villages);
  const findTeamUnit = createLookup(orgUnits.teams);
  const orgUnitsByVillageId = new Map<string, string | undefined>();
  const namesInUse = new Set<string>();
  const problems: string[] = [];
  for (const { villageId, villageName, teamId, teamName } of rows) {
    if (orgUnitsByVillageId.has(villageId)) continue;
    const unitById = findVillageUnit(villageId);
    const unitByName = unitById ? undefined : findVillageUnit(villageName);
    const orgUnit = unitById ?? unitByName ?? findTeamUnit(teamId) ?? findTeamUnit(teamName);
    orgUnitsByVillageId.set(villageId, orgUnit);
    if (!orgUnit) problems.push(`village "${villageName}" of team "${teamName}" has no entry`);
    if (!unitByName) continue;
    if (namesInUse.has(toMatchKey(villageName))) {
      problems.push(`"${villageName}" is the name of several villages; list them by id`);
    }
    namesInUse.add(toMatchKey(villageName));
  }
  if (problems.length > 0) {
    throw new InputError(['orgUnits of the mapping file is incomplete:', ...problems].join('\n  '));
  }
  return orgUnitsByVillageId;
}

/** Sums the rows that share identifiers, because DHIS2 would keep only one of their values. */
export function buildDataValueSet(
  rows: SummaryRow[],
  period: Period,
  mapping: Dhis2Mapping,
): DataValueSet {
  const orgUnitsByVillageId = mapVillagesToOrgUnits(rows, mapping);
  const dataValues = new Map<string, DataValue>();
  for (const row of rows) {
    const orgUnit = orgUnitsByVillageId.get(row.villageId);
    const categoryOptionCombo = mapping.categoryOptionCombos?.[`${row.sex} ${row.ageBand}`];
    for (const indicator of INDICATORS) {
      const dataElement = mapping.dataElements[indicator];
      if (!dataElement || !orgUnit) continue;
      const key = JSON.stringify([dataElement, categoryOptionCombo, orgUnit]);
      dataValues.set(key, {
        dataElement,
        categoryOptionCombo,
        period: period.label.replace('-', ''),
        orgUnit,
        value: String(Number(dataValues.get(key)?.value ?? 0) + row[indicator]),
      });
    }
  }
  const { dataSet, attributeOptionCombo } = mapping;
  return { dataSet, attributeOptionCombo, dataValues: [...dataValues.values()] };
}
