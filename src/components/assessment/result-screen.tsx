import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/query-screen';
import { useResult } from '@/hooks/assessment/use-result';

import { StoredResultView } from './result/stored-result-view';

export function ResultScreen(): ReactElement {
  const { t } = useTranslation();
  const { assessmentId } = useLocalSearchParams<{ assessmentId: string }>();
  return (
    <QueryScreen title={t('result.title')} query={useResult(assessmentId)}>
      {(result) => <StoredResultView result={result} />}
    </QueryScreen>
  );
}
