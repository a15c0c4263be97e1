import { TZDate } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { and, eq, ne } from 'drizzle-orm';

import type { Child, PracticalSignOff } from '@domain/records';
import type { TeamDashboard, WorkerSummary } from '@domain/team-dashboard';

import type { Caller } from '../auth/authenticate';
import { listCertifications } from '../certification/certifications';
import { equalsAny } from '../database/conditions';
import { workers } from '../database/schema/teams';
import { signOffs } from '../database/schema/training';
import type { Dependencies } from '../dependencies';
import { groupBy } from '../group-by';
import { listRecords } from '../sync/record-tables';
import { listOpenCases, type OpenCases } from './open-cases';
import { toTeamDate } from './team-calendar';
import { listWorkerActivity } from './worker-activity';
import { workerColumns } from './workers';

function keepLatestOfEachSkill(signOffList: PracticalSignOff[]): PracticalSignOff[] {
  const oldestFirst = signOffList.toSorted((first, second) =>
    first.date.localeCompare(second.date),
  );
  return [...new Map(oldestFirst.map((signOff) => [signOff.skill, signOff])).values()];
}

type MemberSummary = Omit<WorkerSummary, keyof OpenCases>;

async function listMemberSummaries(
  { database, content }: Dependencies,
  caller: Caller,
  now: Date,
): Promise<MemberSummary[]> {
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
  // In sequence: beside the open cases, more connections only compete for the same cores.
  const activities = await listWorkerActivity(database, { teamId, workerIds }, month);
  const certificationQuery = { teamId, workerIds, modules: content.modules, now };
  const certifications = await listCertifications(database, certificationQuery);
  const signOffList = await listRecords(
    database,
    'signOff',
    equalsAny(signOffs.ownerId, workerIds),
  );

  return members.map((member) => {
    const isOwn = ({ workerId }: { workerId: string }): boolean => workerId === member.worker.id;
    const { workerId: _workerId, ...activity } = activities.find(isOwn)!;
    return {
      ...member,
      ...activity,
      signOffs: keepLatestOfEachSkill(signOffList.filter(isOwn)),
      certification: certifications.find(isOwn)!,
    };
  });
}

export async function buildTeamDashboard(
  dependencies: Dependencies,
  caller: Caller,
): Promise<TeamDashboard> {
  const now = dependencies.clock.now();
  const today = toTeamDate(now, caller.team.timeZone);
  // The open cases take longest, so they do not wait for the list of members.
  const [openCases, members] = await Promise.all([
    listOpenCases(dependencies.database, caller.team.id, today),
    listMemberSummaries(dependencies, caller, now),
  ]);

  const getWorkerId = ({ child }: { child: Child }): string => child.workerId;
  const referralsByWorkerId = groupBy(openCases.unresolvedReferrals, getWorkerId);
  const unreferredByWorkerId = groupBy(openCases.unreferredChildren, getWorkerId);
  const summaries = members.map((member) => ({
    ...member,
    unresolvedReferrals: referralsByWorkerId.get(member.worker.id) ?? [],
    unreferredChildren: unreferredByWorkerId.get(member.worker.id) ?? [],
  }));
  return { serverTime: now.toISOString(), workers: summaries };
}
