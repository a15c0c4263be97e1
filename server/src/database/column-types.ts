import { customType } from 'drizzle-orm/pg-core';
import pg from 'pg';

const parseTimestamp = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);

export const ISO_TIMESTAMP_SQL_TYPE = 'timestamp (3) with time zone';

/** A timestamp that is read and written in the format of `Date.toISOString`, as in the API. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => ISO_TIMESTAMP_SQL_TYPE,
  fromDriver: (value) => parseTimestamp(value).toISOString(),
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
