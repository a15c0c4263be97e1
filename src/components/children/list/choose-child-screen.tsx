import { useRouter } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/query-screen';
import { useChildList } from '@/hooks/children/use-child-list';

import { ChildList } from './child-list';

/** The first screen of a new assessment. */
export function ChooseChildScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const startAssessment = useCallback((id: string) => router.push(`/assess/${id}`), [router]);
  const title = t('children.chooseTitle');
  return (
    <QueryScreen title={title} query={useChildList()}>
      {(items) => (
        <ChildList
          title={title}
          prompt="children.voice.choose"
          items={items.filter(({ child }) => child.careExitReason === null)}
          onSelect={startAssessment}
        />
      )}
    </QueryScreen>
  );
}
