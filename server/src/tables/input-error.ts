/** A fault in the operator's input. The command line prints its message without a stack trace. */
export class InputError extends Error {}

export interface RowProblem {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  column?: string;
  message: string;
}

const MAX_LISTED_PROBLEM_COUNT = 50;

/** Throws an `InputError` that lists `problems`, unless there are none. */
export function assertNoProblems(filePath: string, problems: RowProblem[]): void {
  if (problems.length === 0) return;
  const lines = [...problems]
    .sort((first, second) => first.rowNumber - second.rowNumber)
    .slice(0, MAX_LISTED_PROBLEM_COUNT)
    .map(({ rowNumber, column, message }) =>
      column ? `row ${rowNumber}, column "${column}": ${message}` : `row ${rowNumber}: ${message}`,
    );
  if (problems.length > lines.length) lines.push(`and ${problems.length - lines.length} more`);
  throw new InputError([`${filePath} has errors:`, ...lines].join('\n  '));
}
