import { and, eq, isNull } from 'drizzle-orm';
import * as z from 'zod';

import { languageCodeSchema } from '@domain/fields';
import type { Village, Worker } from '@domain/team';

import type { Database } from '../database/database';
import { workers } from '../database/schema/teams';
import {
  allowEmpty,
  type CellSchema,
  createCell,
  createKeywordCell,
  nameCell,
  splitList,
  toMatchKey,
} from '../tables/cells';
import { readTable } from '../tables/read-table';
import { listVillages } from '../team/villages';
import { workerColumns } from '../team/workers';
import { createPhoneCell, idCell, PHONE_HEADERS } from './import-cells';
import { groupByName, ID_HEADER, type ImportValues } from './plan-import';
import { type ImportRequest, type ImportResult, runImport } from './run-import';

const LANGUAGE_CODES_BY_NAME = new Map([
  ['english', 'en'],
  ['swahili', 'sw'],
  ['kiswahili', 'sw'],
]);

export const languageCell = createCell(
  'English, Swahili or a language code such as sw',
  (text) =>
    LANGUAGE_CODES_BY_NAME.get(toMatchKey(text)) ??
    languageCodeSchema.safeParse(text.toLowerCase()).data,
);

const roleCell = createKeywordCell({ worker: 'worker', VHT: 'worker', supervisor: 'supervisor' });

/** Reads a list of village names or ids as sorted ids. */
function createVillagesCell(teamVillages: Village[]): CellSchema<string[]> {
  const villagesByKey = groupByName(teamVillages);
  for (const village of teamVillages) villagesByKey.set(toMatchKey(village.id), [village]);

  return z.string().transform((text, context) => {
    // A village's own name may contain a comma.
    const names = villagesByKey.has(toMatchKey(text)) ? [text] : splitList(text);
    const villageIds = names.flatMap((name) => {
      const matches = villagesByKey.get(toMatchKey(name)) ?? [];
      if (matches.length === 0) {
        context.addIssue(`"${name}" is not a village of this team; import villages first`);
      } else if (matches.length > 1) {
        context.addIssue(`"${name}" is the name of several villages; write its ${ID_HEADER}`);
      }
      return matches.map(({ id }) => id);
    });
    return [...new Set(villageIds)].sort();
  });
}

/** Namesakes are two people when neither their phones nor their villages agree, and one differs. */
function isSameWorker({ phone, villageIds = [] }: ImportValues<Worker>, stored: Worker): boolean {
  const hasSamePhone = Boolean(phone) && phone === stored.phone;
  if (hasSamePhone || villageIds.some((id) => stored.villageIds.includes(id))) return true;
  const hasOtherPhone = Boolean(phone && stored.phone);
  const hasOtherVillages = villageIds.length > 0 && stored.villageIds.length > 0;
  return !hasOtherPhone && !hasOtherVillages;
}

export function importWorkers(
  database: Database,
  request: ImportRequest,
): Promise<ImportResult<Worker>> {
  const { team, filePath, now } = request;
  return runImport<Worker>(database, request, workers, async (transaction) => {
    const isInTeam = eq(workers.teamId, team.id);
    const teamVillages = await listVillages(transaction, team.id);
    const storedWorkers = await transaction.select(workerColumns).from(workers).where(isInTeam);
    const [supervisor] = await transaction
      .select(workerColumns)
      .from(workers)
      .where(and(isInTeam, eq(workers.role, 'supervisor'), isNull(workers.deactivatedAt)))
      .orderBy(workers.createdAt)
      .limit(1);

    const { rows, ignoredHeaders } = await readTable(filePath, {
      rowSchema: z.object({
        id: idCell.optional(),
        name: nameCell,
        phone: createPhoneCell(team.country).optional(),
        villageIds: createVillagesCell(teamVillages).optional(),
        language: allowEmpty(languageCell).optional(),
        role: allowEmpty(roleCell).optional(),
      }),
      headers: {
        id: [ID_HEADER],
        name: ['name', 'full name', 'worker', 'worker name', 'VHT name'],
        phone: PHONE_HEADERS,
        villageIds: ['villages', 'village', 'village name'],
      },
    });
    const villageNames = new Map(teamVillages.map(({ id, name }) => [id, name]));

    return {
      table: {
        ignoredHeaders,
        // A worker always has a language and a role, so an empty cell keeps the present one.
        rows: rows.map(({ values: { language, role, ...values }, ...row }) => ({
          ...row,
          values: { ...values, ...(language && { language }), ...(role && { role }) },
        })),
      },
      storedRecords: storedWorkers.map((worker) => ({
        ...worker,
        villageIds: worker.villageIds.toSorted(),
      })),
      rules: {
        defaults: {
          teamId: team.id,
          role: 'worker',
          supervisorId: supervisor?.id ?? null,
          phone: null,
          language: supervisor?.language ?? 'en',
          villageIds: [],
          createdAt: now.toISOString(),
        },
        isSameEntity: isSameWorker,
      },
      formatValue: (field, value) =>
        field === 'villageIds'
          ? (value as string[]).map((id) => villageNames.get(id)).join('; ') || 'all'
          : undefined,
    };
  });
}
