import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ContentPackage, LIBRARY_PACKAGE_ID } from '@/services/content/content-package';
import type { LibraryItem } from '@domain/learning-content';

import { NotFoundScreen } from '../common/not-found-screen';
import { PackageScreen } from '../common/package-screen';

export interface InstalledItemProps {
  installed: ContentPackage;
  item: LibraryItem;
}

/** Renders `children` with the library item that the route names. */
export function InstalledItemScreen({
  children,
}: {
  children: (props: InstalledItemProps) => ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return (
    <PackageScreen packageId={LIBRARY_PACKAGE_ID} title={t('library.title')}>
      {({ installed }) => {
        const item = installed.library.find(({ id }) => id === itemId);
        return item ? children({ installed, item }) : <NotFoundScreen />;
      }}
    </PackageScreen>
  );
}
