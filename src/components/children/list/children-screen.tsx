import { useRouter } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/query-screen';
import { useChildList } from '@/hooks/children/use-child-list';

import { ChildList } from './child-list';

export function ChildrenScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const openProfile = useCallback((id: string) => router.push(`/children/${id}`), [router]);
  const title = t('children.title');
  return (
    <QueryScreen title={title} query={useChildList()}>
      {(items) => (
        <ChildList
          title={title}
          prompt="children.voice.list"
          items={items}
          onSelect={openProfile}
        />
      )}
    </QueryScreen>
  );
}
