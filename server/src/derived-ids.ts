import { v5 as createNameBasedUuid } from 'uuid';

import { toMatchKey } from './tables/cells';

/** The namespace of the ids of a team's rows in `tableName`. */
export function getTeamNamespace(teamId: string, tableName: string): string {
  return `kula:${teamId}/${tableName}`;
}

/**
 * Derives ids from names, so that repeating a command after a restore from backup recreates the
 * ids that phones already hold. Namesakes are numbered in the order in which they are added.
 */
export function createIdGenerator(
  namespace: string,
  storedRecords: { id: string }[],
): (name: string) => string {
  const storedIds = new Set(storedRecords.map(({ id }) => id));
  const lastNumbers = new Map<string, number>();
  return (name) => {
    const key = toMatchKey(name);
    for (let number = (lastNumbers.get(key) ?? 0) + 1; ; number++) {
      lastNumbers.set(key, number);
      const id = createNameBasedUuid(`${namespace}/${key}/${number}`, createNameBasedUuid.URL);
      if (!storedIds.has(id)) return id;
    }
  };
}
