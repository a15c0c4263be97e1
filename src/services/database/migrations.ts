import type { SqliteConnection } from './sqlite-driver';

const INITIAL_SCHEMA = `
  CREATE TABLE records (
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    child_id TEXT AS (iif(entity = 'child', id, record ->> '$.childId')) STORED,
    replaces_id TEXT AS (record ->> '$.replacesId') STORED,
    household_id TEXT AS (record ->> '$.householdId') STORED,
    history_key TEXT AS ((record ->> '$.takenAt') || (record ->> '$.updatedAt')) STORED,
    record TEXT NOT NULL,
    PRIMARY KEY (entity, id)
  );
  CREATE INDEX records_by_child ON records (child_id, entity, history_key, id);
  CREATE INDEX records_by_household ON records (household_id, entity) WHERE household_id IS NOT NULL;
  CREATE INDEX records_by_replaced ON records (replaces_id) WHERE replaces_id IS NOT NULL;

  CREATE TABLE sync_items (
    id TEXT NOT NULL UNIQUE,
    entity TEXT NOT NULL,
    record_id TEXT NOT NULL,
    op TEXT NOT NULL,
    attempts INTEGER NOT NULL,
    last_error TEXT,
    last_attempt_at INTEGER,
    server_record TEXT,
    PRIMARY KEY (entity, record_id)
  );

  CREATE TABLE removed_children (id TEXT PRIMARY KEY NOT NULL);

  CREATE TABLE attachments (
    path TEXT PRIMARY KEY NOT NULL,
    child_id TEXT NOT NULL,
    is_uploaded INTEGER NOT NULL,
    base64 TEXT NOT NULL
  );
  CREATE INDEX attachments_by_child ON attachments (child_id, is_uploaded);
  -- INSERT OR REPLACE, by which every record is written, fires only the first of these triggers.
  CREATE TRIGGER delete_unreferenced_attachments AFTER INSERT ON records WHEN new.entity = 'child'
  BEGIN
    DELETE FROM attachments
    WHERE child_id = new.id AND (new.record ->> '$.deleted' OR NOT instr(new.record, path));
  END;
  CREATE TRIGGER delete_orphaned_attachments AFTER DELETE ON records WHEN old.entity = 'child'
  BEGIN
    DELETE FROM attachments WHERE child_id = old.id;
  END;

  -- One small row for each child who is not deleted, so that a list reads few database pages.
  CREATE TABLE child_overviews (
    child_id TEXT PRIMARY KEY NOT NULL,
    overview TEXT NOT NULL
  ) WITHOUT ROWID;
  CREATE TRIGGER update_child_overview AFTER INSERT ON records
  WHEN new.entity IN ('child', 'assessment')
  BEGIN
    DELETE FROM child_overviews WHERE child_id = new.child_id;
    INSERT INTO child_overviews
    SELECT child.id, json_object(
      'child', json_remove(child.record, '$.workerId', '$.householdId', '$.caregiverNameAudioPath',
        '$.caregiverLanguage', '$.consentAt', '$.deleted', '$.updatedAt'),
      'latestResult', json(iif(latest.id IS NULL, NULL, json_object(
        'status', latest.record -> '$.status',
        'referralReasons', latest.record -> '$.referralReasons'))))
    FROM records AS child
    -- The order is that of getEffectiveAssessments.
    LEFT JOIN records AS latest ON latest.rowid = (
      SELECT rowid FROM records AS assessment
      WHERE child_id = child.id AND entity = 'assessment'
        AND NOT EXISTS (SELECT 1 FROM records WHERE replaces_id = assessment.id)
      ORDER BY history_key DESC, id DESC LIMIT 1)
    WHERE child.entity = 'child' AND child.id = new.child_id AND NOT child.record ->> '$.deleted';
  END;
  CREATE TRIGGER delete_child_overview AFTER DELETE ON records WHEN old.entity = 'child'
  BEGIN
    DELETE FROM child_overviews WHERE child_id = old.id;
  END;

  -- A cache of planNextVisit: see visit-plans.ts. A row with no valid dates is stale.
  CREATE TABLE visit_plans (
    child_id TEXT PRIMARY KEY NOT NULL,
    valid_from TEXT NOT NULL DEFAULT '',
    valid_until TEXT NOT NULL DEFAULT '',
    -- The due date, or '' for a visit that is listed whatever its date.
    listing_date TEXT,
    plan TEXT
  ) WITHOUT ROWID;
  CREATE TRIGGER invalidate_visit_plan AFTER INSERT ON records WHEN new.child_id IS NOT NULL
  BEGIN
    INSERT OR REPLACE INTO visit_plans (child_id) VALUES (new.child_id);
  END;
  CREATE TRIGGER delete_visit_plan AFTER DELETE ON records WHEN old.entity = 'child'
  BEGIN
    DELETE FROM visit_plans WHERE child_id = old.id;
  END;

  CREATE TABLE stored_values (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
`;

/** Append only. `PRAGMA user_version` holds the count of migrations that a database has run. */
const MIGRATIONS = [INITIAL_SCHEMA];

export async function migrateDatabase(connection: SqliteConnection): Promise<void> {
  const rows = await connection.query('PRAGMA user_version', []);
  const userVersion = Number(rows[0]?.[0]);
  if (userVersion > MIGRATIONS.length) {
    throw new Error(`user_version ${userVersion} is newer than this build's ${MIGRATIONS.length}`);
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < userVersion) continue;
    await connection.execute(`BEGIN; ${migration}; PRAGMA user_version = ${index + 1}; COMMIT`);
  }
}
