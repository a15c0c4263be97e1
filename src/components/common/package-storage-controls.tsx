import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, IconButton, Picture } from '@/design-system';
import { usePackageDownload } from '@/hooks/content/use-package-download';
import { isSamePackage } from '@/services/content/content-package';

import { ConfirmSheet } from './confirm-sheet';
import type { InstalledPackageProps } from './package-screen';

/** The state of a pending update, and the button that frees the package's storage. */
export function PackageStorageControls({
  installed,
  latest,
}: Omit<InstalledPackageProps, 'content'>): ReactElement {
  const { t } = useTranslation();
  const download = usePackageDownload(latest);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {!isSamePackage(installed, latest) && (
        <Callout
          icon={download.icon}
          title={t('downloads.newVersion')}
          message={download.label}
          action={
            !download.isActive && (
              <IconButton
                icon="download"
                variant="primary"
                label={t('downloads.download', { size: download.sizeLabel })}
                onPress={download.requestPackage}
              />
            )
          }
        />
      )}
      <Button
        icon="delete"
        variant="ghost"
        label={t('downloads.free', { size: download.sizeLabel })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('downloads.deleteTitle')}
        messageKey="downloads.voice.confirmDelete"
        picture={<Picture name="storageFull" size={96} />}
        confirmLabel={t('downloads.delete')}
        confirmIcon="delete"
        isDestructive
        onConfirm={download.deletePackage}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
