import { isDeepStrictEqual } from 'node:util';

import { createIdGenerator } from '../derived-ids';
import { groupBy } from '../group-by';
import { toMatchKey } from '../tables/cells';
import type { RowProblem } from '../tables/input-error';
import type { TableRow } from '../tables/read-table';

/** The column that `list` prints. It names the stored record that a row updates. */
export const ID_HEADER = 'kula_id';

export interface NamedRecord {
  id: string;
  name: string;
}

/** A field is absent when the file has no column for it; the stored value is then kept. */
export type ImportValues<Entity extends NamedRecord> = Partial<Omit<Entity, 'id'>> & {
  id?: string | null;
  name: string;
};

export interface MatchRules<Entity extends NamedRecord> {
  /** The values of a new record's fields that the file lacks. */
  defaults: Omit<Entity, 'id' | 'name'>;
  /** Whether a row that has a stored record's name, but other values, updates that record. */
  isSameEntity: (values: ImportValues<Entity>, stored: Entity) => boolean;
}

export type PlannedRow<Entity> = { rowNumber: number; record: Entity } & (
  | { action: 'added' }
  | { action: 'changed'; previous: Entity; changedFields: (keyof Entity)[] }
  | { action: 'skipped'; reason: string }
);

type ImportRow<Entity extends NamedRecord> = TableRow<ImportValues<Entity>>;

export function groupByName<Entity extends NamedRecord>(records: Entity[]): Map<string, Entity[]> {
  return groupBy(records, ({ name }) => toMatchKey(name));
}

function listChangedFields<Entity extends NamedRecord>(
  values: ImportValues<Entity>,
  stored: Entity,
): (keyof Entity)[] {
  return Object.entries(values)
    .filter(([field]) => field !== 'id')
    .filter(([field, value]) => !isDeepStrictEqual(value, stored[field as keyof Entity]))
    .map(([field]) => field as keyof Entity);
}

/** An empty cell clears a stored value only in a row that names its record by id. */
function omitUnknownValues<Values extends object>(values: Values): Values {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null)) as Values;
}

/** Pairs rows with stored records: by id, then by equal values, then by `isSameEntity`. */
function matchRows<Entity extends NamedRecord>(
  rows: ImportRow<Entity>[],
  storedRecords: Entity[],
  rules: MatchRules<Entity>,
): { matches: Map<number, Entity>; problems: RowProblem[] } {
  const matches = new Map<number, Entity>();
  const problems: RowProblem[] = [];
  const unmatchedById = new Map(storedRecords.map((record) => [record.id, record]));
  const recordsByName = groupByName(storedRecords);
  const addMatch = (row: ImportRow<Entity>, stored: Entity): void => {
    matches.set(row.rowNumber, stored);
    unmatchedById.delete(stored.id);
  };
  const listNamesakes = ({ values }: ImportRow<Entity>): Entity[] =>
    (recordsByName.get(toMatchKey(values.name)) ?? []).filter(({ id }) => unmatchedById.has(id));

  for (const row of rows) {
    if (!row.values.id) continue;
    const stored = unmatchedById.get(row.values.id);
    const message = 'is not a record of this team, or is on an earlier row';
    if (stored) addMatch(row, stored);
    else problems.push({ rowNumber: row.rowNumber, column: ID_HEADER, message });
  }

  const rowsWithoutId = rows.filter((row) => !row.values.id);
  for (const row of rowsWithoutId) {
    const stored = listNamesakes(row).find(
      (namesake) => listChangedFields(row.values, namesake).length === 0,
    );
    if (stored) addMatch(row, stored);
  }

  const claimedIds = new Set<string>();
  for (const row of rowsWithoutId.filter(({ rowNumber }) => !matches.has(rowNumber))) {
    const [stored, ...others] = listNamesakes(row).filter((namesake) =>
      rules.isSameEntity(row.values, namesake),
    );
    if (!stored) continue;
    if (others.length > 0 || claimedIds.has(stored.id)) {
      const message = `"${row.values.name}" does not match exactly one stored record; add the ${ID_HEADER} column that the list command prints`;
      problems.push({ rowNumber: row.rowNumber, message });
    }
    claimedIds.add(stored.id);
    matches.set(row.rowNumber, stored);
  }
  return { matches, problems };
}

/**
 * Decides what each row does. Rows that share a name are different records unless every cell is
 * equal. Stored records that the file omits are left alone.
 */
export function planImport<Entity extends NamedRecord>(
  rows: ImportRow<Entity>[],
  storedRecords: Entity[],
  rules: MatchRules<Entity>,
  idNamespace: string,
): { plannedRows: PlannedRow<Entity>[]; problems: RowProblem[] } {
  const getContentKey = (row: ImportRow<Entity>): string => JSON.stringify(row.cells);
  const firstRowNumbers = new Map(
    [...rows].reverse().map((row) => [getContentKey(row), row.rowNumber]),
  );
  const distinctRows = rows.filter(
    (row) => firstRowNumbers.get(getContentKey(row)) === row.rowNumber,
  );
  const { matches, problems } = matchRows(distinctRows, storedRecords, rules);

  const createId = createIdGenerator(idNamespace, storedRecords);
  const plannedRows = rows.map((row): PlannedRow<Entity> => {
    const { rowNumber } = row;
    const values = row.values.id ? row.values : omitUnknownValues(row.values);
    const previous = matches.get(rowNumber);
    const id = previous?.id ?? createId(values.name);
    const record = { ...rules.defaults, ...previous, ...values, id } as unknown as Entity;
    const firstRowNumber = firstRowNumbers.get(getContentKey(row));
    if (firstRowNumber !== rowNumber) {
      return { action: 'skipped', rowNumber, record, reason: `same as row ${firstRowNumber}` };
    }
    if (!previous) return { action: 'added', rowNumber, record };
    const changedFields = listChangedFields(values, previous);
    return changedFields.length > 0
      ? { action: 'changed', rowNumber, record, previous, changedFields }
      : { action: 'skipped', rowNumber, record, reason: 'unchanged' };
  });
  return { plannedRows, problems };
}
