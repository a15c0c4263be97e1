import { TZDate } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { and, eq, ne } from 'drizzle-orm';

import type { PracticalSignOff } from '@domain/records';
import type { TeamDashboard } from '@domain/team-dashboard';

import type { Caller } from '../auth/authenticate';
import { listCertifications } from '../certification/certifications';
import { equalsAny } from '../database/conditions';
import { workers } from '../database/schema/teams';
import { signOffs } from '../database/schema/training';
import type { Dependencies } from '../dependencies';
import { listRecords } from '../sync/record-tables';
import { listOpenCases } from './open-cases';
import { toTeamDate } from './team-calendar';
import { listWorkerActivity } from './worker-activity';
import { workerColumns } from './workers';

function keepLatestOfEachSkill(signOffList: PracticalSignOff[]): PracticalSignOff[] {
  const oldestFirst = signOffList.toSorted((first, second) =>
    first.date.localeCompare(second.date),
  );
  return [...new Map(oldestFirst.map((signOff) => [signOff.skill, signOff])).values()];
}

export async function buildTeamDashboard(
  { database, clock, content }: Dependencies,
  caller: Caller,
): Promise<TeamDashboard> {
  const now = clock.now();
  const { id: teamId, timeZone } = caller.team;
  const monthStart = startOfMonth(new TZDate(now, timeZone));
  const month = { start: new Date(monthStart), end: new Date(addMonths(monthStart, 1)) };

  const members = await database
    .select({
      worker: workerColumns,
      deactivatedAt: workers.deactivatedAt,
      lastSyncAt: workers.lastSyncAt,
    })
    .from(workers)
    .where(and(eq(workers.teamId, teamId), ne(workers.id, caller.worker.id)))
    .orderBy(workers.name, workers.id);
  const workerIds = members.map(({ worker }) => worker.id);
  const [activities, openCases, certifications, signOffList] = await Promise.all([
    listWorkerActivity(database, { teamId, workerIds }, month),
    listOpenCases(database, teamId, toTeamDate(now, timeZone)),
    listCertifications(database, { teamId, workerIds, modules: content.modules, now }),
    listRecords(database, 'signOff', equalsAny(signOffs.ownerId, workerIds)),
  ]);

  const summaries = members.map((member) => {
    const isOwn = ({ workerId }: { workerId: string }): boolean => workerId === member.worker.id;
    const { workerId: _workerId, ...activity } = activities.find(isOwn)!;
    return {
      ...member,
      ...activity,
      unresolvedReferrals: openCases.unresolvedReferrals.filter(({ child }) => isOwn(child)),
      unreferredChildren: openCases.unreferredChildren.filter(({ child }) => isOwn(child)),
      signOffs: keepLatestOfEachSkill(signOffList.filter(isOwn)),
      certification: certifications.find(isOwn)!,
    };
  });
  return { serverTime: now.toISOString(), workers: summaries };
}
