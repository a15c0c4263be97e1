import type { TeamDashboard } from '@domain/team-dashboard';

import type { ApiClient } from '../api/api-client';
import { defineValueKey } from '../database/value-store';
import type { WorkerDatabase } from '../database/worker-database';

export const TEAM_COPY_KEY = defineValueKey<TeamDashboard>('teamCopy');

/** Fetches the dashboard and stores it for use offline, unless a newer copy arrived first. */
export async function refreshTeamCopy(
  database: WorkerDatabase,
  api: ApiClient,
): Promise<TeamDashboard> {
  const fetched = await api.getTeam();
  return database.values.update(TEAM_COPY_KEY, (stored) =>
    stored && stored.serverTime > fetched.serverTime ? stored : fetched,
  );
}
