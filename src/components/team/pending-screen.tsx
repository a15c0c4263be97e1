import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '@/components/common/loading-screen';
import { Screen } from '@/components/common/screen';
import { Button, EmptyState, Picture, type PictureName } from '@/design-system';
import type { TeamErrorKind } from '@/services/team/team-error';

const ERROR_PICTURES: Record<TeamErrorKind, PictureName> = {
  offline: 'offline',
  signedOut: 'key',
  failed: 'warning',
};

interface PendingScreenProps {
  title: string;
  /** Null while loading. */
  errorKind: TeamErrorKind | null;
  onRetry: () => void;
}

/** The loading and error states of a screen that has nothing to show without the server. */
export function PendingScreen({ title, errorKind, onRetry }: PendingScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  if (errorKind === null) return <LoadingScreen title={title} />;
  const messageKey = `team.voice.errors.${errorKind}` as const;
  const footer =
    errorKind === 'signedOut' ? (
      <Button
        icon="signIn"
        label={t('team.signIn')}
        onPress={() => router.push('/renew-session')}
      />
    ) : (
      <Button icon="retry" label={t('common.tryAgain')} onPress={onRetry} />
    );
  return (
    <Screen title={title} prompt={messageKey} footer={footer}>
      <EmptyState
        picture={<Picture name={ERROR_PICTURES[errorKind]} size={160} />}
        title={t(`team.errorTitles.${errorKind}`)}
        message={t(messageKey)}
      />
    </Screen>
  );
}
