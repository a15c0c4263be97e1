import type { NamedRecord, PlannedRow } from './plan-import';
import type { ImportResult } from './run-import';

const FIELD_LABELS = {
  name: 'name',
  lat: 'latitude',
  lng: 'longitude',
  services: 'services',
  phone: 'phone',
  villageIds: 'villages',
  language: 'language',
  role: 'role',
};

/** Returns one line for each row of the file, then the totals. */
export function formatImportResult<Entity extends NamedRecord>({
  plannedRows,
  ignoredHeaders,
  formatValue,
}: ImportResult<Entity>): string {
  const labels = new Map(Object.entries(FIELD_LABELS) as [keyof Entity, string][]);
  const formatField = (record: Entity, field: keyof Entity): string =>
    formatValue?.(field, record[field]) ?? (String(record[field] ?? 'unknown') || 'none');

  const listDetails = (row: PlannedRow<Entity>): string[] => {
    if (row.action === 'skipped') return [row.reason];
    if (row.action === 'changed') {
      return row.changedFields.map(
        (field) =>
          `${labels.get(field)} ${formatField(row.previous, field)} -> ${formatField(row.record, field)}`,
      );
    }
    return [...labels]
      .filter(([field]) => field !== 'name' && field in row.record)
      .map(([field, label]) => `${label} ${formatField(row.record, field)}`);
  };

  const lines = plannedRows.map(
    (row) =>
      `row ${row.rowNumber}: ${row.action} ${row.record.name} (${listDetails(row).join(', ')})`,
  );
  if (ignoredHeaders.length > 0) lines.push(`Ignored columns: ${ignoredHeaders.join(', ')}`);
  const totals = ['added', 'changed', 'skipped'].map(
    (action) => `${plannedRows.filter((row) => row.action === action).length} ${action}`,
  );
  return [...lines, `${totals.join(', ')}.`].join('\n');
}
