/** SQLite's SQLITE_FULL and the file system's ENOSPC reach JavaScript only as message text. */
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|No space left/i;

export function isStorageFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return STORAGE_FULL_PATTERN.test(error.message) || isStorageFullError(error.cause);
}
