import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Picture, ProgressRing } from '@/design-system';
import { useContentPackages } from '@/hooks/content/use-content-packages';
import { usePackageDownload } from '@/hooks/content/use-package-download';
import type { ProgrammeContent } from '@/services/api/api-types';
import type { ContentPackage } from '@/services/content/content-package';

import { ContentPendingScreen } from './content-pending-screen';
import { NotFoundScreen } from './not-found-screen';
import { QueryScreen } from './query-screen';
import { Screen } from './screen';

export interface InstalledPackageProps {
  installed: ContentPackage;
  latest: ContentPackage;
  content: ProgrammeContent;
}

interface PackageScreenProps {
  packageId: string;
  /** The heading until the package is installed. A module's own title takes precedence. */
  title: string;
  children: (props: InstalledPackageProps) => ReactElement;
}

/** Renders `children` once the package is on the phone, and its download until then. */
export function PackageScreen({ packageId, title, children }: PackageScreenProps): ReactElement {
  return (
    <QueryScreen title={title} query={useContentPackages()}>
      {({ content, findPackage }) => {
        if (!content) return <ContentPendingScreen title={title} />;
        const versions = findPackage(packageId);
        if (!versions) return <NotFoundScreen />;
        const { latest, installed } = versions;
        if (installed) return children({ installed, latest, content });
        return <DownloadScreen title={latest.modules[0]?.title ?? title} latest={latest} />;
      }}
    </QueryScreen>
  );
}

function DownloadScreen({
  title,
  latest,
}: {
  title: string;
  latest: ContentPackage;
}): ReactElement {
  const { t } = useTranslation();
  const download = usePackageDownload(latest);
  const { state, isActive } = download;
  const messageKey = `downloads.voice.${state}` as const;

  return (
    <Screen
      title={title}
      prompt={messageKey}
      footer={
        state !== 'downloading' && (
          <Button
            icon={state === 'available' || isActive ? 'download' : 'retry'}
            label={
              state === 'available' || isActive
                ? t('downloads.download', { size: download.sizeLabel })
                : t('common.tryAgain')
            }
            onPress={download.requestPackage}
          />
        )
      }
    >
      <EmptyState
        picture={
          isActive ? (
            <ProgressRing
              progress={download.progress}
              label={download.label}
              size={176}
              strokeWidth={12}
            >
              <Picture name="download" size={96} />
            </ProgressRing>
          ) : (
            <Picture name={download.picture} size={160} />
          )
        }
        title={download.label}
        message={t(messageKey)}
      />
    </Screen>
  );
}
