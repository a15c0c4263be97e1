import { and, eq, sql } from 'drizzle-orm';

import type { Assessment, Child, Sex } from '@domain/records';

import type { QueryQueue } from './query-queue';
import { hasFieldValue, selectRecords } from './record-queries';
import type { RecordWriter, Unstamped } from './record-writer';
import { records, removedChildren } from './schema';

export interface ChildSummary {
  child: Child;
  /** The newest assessment that no correction replaces. */
  latestAssessment: Assessment | null;
}

/** The fields that the children list needs. */
export interface ChildOverview {
  child: Pick<
    Child,
    | 'id'
    | 'name'
    | 'nameAudioPath'
    | 'sex'
    | 'birthDate'
    | 'photoPath'
    | 'caregiverName'
    | 'villageId'
    | 'careExitReason'
  >;
  latestResult: Pick<Assessment, 'status' | 'referralReasons'> | null;
}

/** Reads leave out children who were deleted or reassigned, and include those who left care. */
export interface ChildRepository {
  get(id: string): Promise<Child | null>;
  list(): Promise<Child[]>;
  listByHousehold(householdId: string): Promise<Child[]>;
  /** In no particular order. */
  listSummaries(): Promise<ChildSummary[]>;
  /** In no particular order. */
  listOverviews(): Promise<ChildOverview[]>;
  /** Creates the child, or replaces every field. */
  save(child: Unstamped<Child>): Promise<Child>;
  /** Saves all of `children` or none. */
  saveAll(children: Unstamped<Child>[]): Promise<Child[]>;
  update(id: string, changes: Partial<Unstamped<Child>>): Promise<Child>;
  /** Keeps a tombstone, which syncs like any other edit. */
  delete(id: string): Promise<void>;
}

const IS_LISTED = sql`
  not ${records.record} ->> '$.deleted' and ${records.id} not in ${removedChildren}`;

/** The ids of listed children, for filtering the records that belong to them. */
export const LISTED_CHILD_IDS = sql`(select id from ${records} where entity = 'child' and ${IS_LISTED})`;

/** One index seek for each child. The order is that of `getEffectiveAssessments`. */
const LATEST_ASSESSMENT = sql`(
  select assessment.record from records as assessment
  where assessment.child_id = records.id and assessment.entity = 'assessment'
    and not exists (select 1 from records as other where other.replaces_id = assessment.id)
  order by assessment.history_key desc, assessment.id desc
  limit 1
)`;

/** One JSON value for the whole list: a row costs far more than its bytes to cross the native bridge. */
const SELECT_OVERVIEWS = sql`
  select json_group_array(json_array(
    json_extract(record, '$.id', '$.name', '$.nameAudioPath', '$.sex', '$.birthDate', '$.photoPath',
      '$.caregiverName', '$.villageId', '$.careExitReason'),
    json_extract(${LATEST_ASSESSMENT}, '$.status', '$.referralReasons')
  ))
  from ${records} where entity = 'child' and ${IS_LISTED}`;

type OverviewRow = [
  [
    string,
    string,
    string | null,
    Sex,
    string,
    string | null,
    string,
    string,
    Child['careExitReason'],
  ],
  [Assessment['status'], Assessment['referralReasons']] | null,
];

function parseOverviews(json: string): ChildOverview[] {
  const rows: OverviewRow[] = JSON.parse(json);
  return rows.map(([fields, result]) => {
    const [
      id,
      name,
      nameAudioPath,
      sex,
      birthDate,
      photoPath,
      caregiverName,
      villageId,
      careExitReason,
    ] = fields;
    return {
      child: {
        id,
        name,
        nameAudioPath,
        sex,
        birthDate,
        photoPath,
        caregiverName,
        villageId,
        careExitReason,
      },
      latestResult: result && { status: result[0], referralReasons: result[1] },
    };
  });
}

export function createChildRepository(queue: QueryQueue, writer: RecordWriter): ChildRepository {
  const listChildren = (condition = sql`true`): Promise<Child[]> =>
    queue.read((builder) => selectRecords(builder, 'child', and(IS_LISTED, condition)));

  return {
    get: async (id) => (await listChildren(eq(records.id, id)))[0] ?? null,
    list: () => listChildren(),
    listByHousehold: (householdId) => listChildren(hasFieldValue('householdId', householdId)),
    async listSummaries() {
      const rows = await queue.read((builder) =>
        builder.values<[string, string | null]>(sql`
          select record, ${LATEST_ASSESSMENT} from ${records}
          where entity = 'child' and ${IS_LISTED}`),
      );
      return rows.map(([child, assessment]) => ({
        child: JSON.parse(child),
        latestAssessment: assessment === null ? null : JSON.parse(assessment),
      }));
    },
    async listOverviews() {
      const [row] = await queue.read((builder) => builder.values<[string]>(SELECT_OVERVIEWS));
      return parseOverviews(row![0]);
    },
    save: (child) => writer.write('child', child.id, () => ({ ...child })),
    saveAll: (children) =>
      writer.writeAll(
        'child',
        children.map((child) => ({ id: child.id, revise: () => ({ ...child }) })),
      ),
    update: (id, changes) => writer.update('child', id, changes),
    async delete(id) {
      await writer.update('child', id, { deleted: true });
    },
  };
}
