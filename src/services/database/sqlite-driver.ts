export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements that have no parameters and return no rows. */
  execute(script: string): Promise<void>;
  /**
   * Runs one statement and returns each row as an array in column order. Calls must not overlap.
   * Each distinct `statement` stays prepared until `close`, so values belong in `parameters`.
   */
  query(statement: string, parameters: SqliteValue[]): Promise<SqliteValue[][]>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  /** Creates the database if it is missing. Rejects if it is encrypted with another `key`. */
  open(name: string, key: string): Promise<SqliteConnection>;
  exists(name: string): Promise<boolean>;
  /** The database must be closed. Does nothing if it is missing. */
  delete(name: string): Promise<void>;
}
