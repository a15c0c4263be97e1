import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/query-screen';
import { useAssessmentSubject } from '@/hooks/assessment/use-assessment-subject';
import { useNotice } from '@/hooks/voice/use-notice';
import { useWorkerSession } from '@/providers/worker-session-provider';
import type { CalendarDate } from '@domain/calendar-date';

import { AssessmentVisit } from './assessment-visit';
import { DateStep } from './steps/date-step';

function LoadedAssessment(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('assessment.title')} query={useAssessmentSubject()}>
      {(subject) => <AssessmentVisit key={subject.draft.id} subject={subject} />}
    </QueryScreen>
  );
}

export function AssessmentScreen(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useWorkerSession().database;
  const { showSaveError } = useNotice();
  const [isDateKnown, setIsDateKnown] = useState(() => !clock.isPlainlyWrong());

  function confirmDate(date: CalendarDate): void {
    clock.confirmToday(date).then(() => setIsDateKnown(true), showSaveError);
  }

  return isDateKnown ? (
    <LoadedAssessment />
  ) : (
    <DateStep
      title={t('assessment.title')}
      suggestedDate={clock.getToday()}
      onConfirm={confirmDate}
    />
  );
}
