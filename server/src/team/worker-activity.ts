import { sql } from 'drizzle-orm';

import { QUALITY_READING_COUNT, type WorkerSummary } from '@domain/team-dashboard';

import { isCountedAssessment } from '../database/conditions';
import type { Database } from '../database/database';
import { sessions } from '../database/schema/auth';
import { assessments, children } from '../database/schema/screening';
import { moduleProgress, quizAttempts } from '../database/schema/training';

export type WorkerActivity = { workerId: string } & Pick<
  WorkerSummary,
  | 'sessionCount'
  | 'childCount'
  | 'monthAssessmentCount'
  | 'modules'
  | 'finalDigitCounts'
  | 'cameraReadingCount'
>;

const DIGITS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

/** The cost of each figure is independent of the length of the worker's history. */
export async function listWorkerActivity(
  database: Database,
  { teamId, workerIds }: { teamId: string; workerIds: string[] },
  month: { start: Date; end: Date },
): Promise<WorkerActivity[]> {
  const digitCounts = DIGITS.map((digit) => sql`count(*) filter (where final_digit = ${digit})`);
  const { rows } = await database.execute<WorkerActivity>(sql`
    select
      worker.id as "workerId",
      (select count(*)::int from ${sessions} where worker_id = worker.id) as "sessionCount",
      (
        select count(*)::int from ${children}
        where owner_id = worker.id and not deleted and care_exit_reason is null
      ) as "childCount",
      (
        select count(*)::int from ${assessments}
        where worker_id = worker.id and taken_at >= ${month.start} and taken_at < ${month.end}
          and ${isCountedAssessment(teamId)}
      ) as "monthAssessmentCount",
      array(
        select json_build_object(
          'moduleId', module_id, 'lessonsDoneCount', max(lesson_count), 'bestScore', max(score)
        )
        from (
          select module_id, cardinality(lessons_done) as lesson_count, null as score
          from ${moduleProgress} where owner_id = worker.id
          union all
          select module_id, 0, score from ${quizAttempts} where owner_id = worker.id
        ) as training
        group by module_id order by module_id
      ) as modules,
      quality.*
    from unnest(${sql.param(workerIds)}::uuid[]) as worker(id), lateral (
      select
        array[${sql.join(digitCounts, sql`, `)}]::int[] as "finalDigitCounts",
        count(*) filter (where muac_source = 'camera')::int as "cameraReadingCount"
      from (
        select muac_mm % 10 as final_digit, muac_source from ${assessments}
        where worker_id = worker.id and muac_mm is not null and ${isCountedAssessment(teamId)}
        order by taken_at desc limit ${QUALITY_READING_COUNT}
      ) as reading
    ) as quality
  `);
  return rows;
}
