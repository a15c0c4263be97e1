import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';

import { useResult } from '@/hooks/assessment/use-result';
import type { AssessmentSubject } from '@/services/assessment/assessment-subject';
import { buildStoredResult } from '@/services/assessment/stored-result';
import type { Assessment } from '@domain/records';

import { StoredResultView } from './stored-result-view';
import { UnlistedChildResult } from './unlisted-child-result';

interface NewResultProps {
  subject: AssessmentSubject;
  assessment: Assessment;
}

/** A saved assessment normally differs from its preview only in these, which are not shown. */
function omitTimestamps({ takenAt, updatedAt, ...fields }: Assessment): Partial<Assessment> {
  return fields;
}

function arePropsEqual(previous: NewResultProps, next: NewResultProps): boolean {
  return (
    previous.subject === next.subject &&
    isEqual(omitTimestamps(previous.assessment), omitTimestamps(next.assessment))
  );
}

/** Shows `assessment` without waiting for a read, and then follows the database. */
export const NewResult = memo(function NewResult({
  subject,
  assessment,
}: NewResultProps): ReactElement {
  const { data: result = buildStoredResult(assessment, subject) } = useResult(assessment.id);
  // The sync that uploads the assessment of a reassigned child deletes it from this phone.
  if (result === null) return <UnlistedChildResult outcome={assessment} />;
  return <StoredResultView result={result} />;
}, arePropsEqual);
