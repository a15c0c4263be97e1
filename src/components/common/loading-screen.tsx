import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonList } from '@/design-system';

import { Screen } from './screen';

export function LoadingScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title} prompt={[]}>
      <SkeletonList label={t('common.loading')} />
    </Screen>
  );
}
