import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/query-screen';
import { useResult } from '@/hooks/assessment/use-result';
import { useSavedAssessment } from '@/hooks/assessment/use-saved-assessment';

import { StoredResultView } from './result/stored-result-view';
import { UnlistedChildResult } from './result/unlisted-child-result';

export function ResultScreen(): ReactElement {
  const { t } = useTranslation();
  const { assessmentId } = useLocalSearchParams<{ assessmentId: string }>();
  const query = useResult(assessmentId);
  const savedAssessment = useSavedAssessment(assessmentId);
  if (query.data === null && savedAssessment)
    return <UnlistedChildResult outcome={savedAssessment} />;

  return (
    <QueryScreen title={t('result.title')} query={query}>
      {(result) => <StoredResultView result={result} />}
    </QueryScreen>
  );
}
