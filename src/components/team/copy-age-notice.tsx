import { lightFormat } from 'date-fns/lightFormat';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, IconButton } from '@/design-system';
import { useElapsedText } from '@/hooks/team/use-elapsed-text';

import type { LoadedTeam } from './team-gate';

const ERROR_ICONS = { offline: 'offline', signedOut: 'lock', failed: 'error' } as const;

/** Says how old the figures are. Renders nothing once they are current. */
export function CopyAgeNotice({ team }: { team: LoadedTeam }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const formatElapsed = useElapsedText();
  const { errorKind, isRefreshing, serverTime } = team;
  if (errorKind === null && !(isRefreshing && team.isOld)) return null;

  const time = lightFormat(serverTime, 'HH:mm');
  const action =
    errorKind === 'signedOut' ? (
      <IconButton
        icon="signIn"
        variant="surface"
        label={t('team.signIn')}
        onPress={() => router.push('/renew-session')}
      />
    ) : (
      <IconButton
        icon="retry"
        variant="surface"
        label={t('common.tryAgain')}
        disabled={isRefreshing}
        onPress={team.refresh}
      />
    );
  return (
    <Callout
      icon={errorKind ? ERROR_ICONS[errorKind] : 'sync'}
      title={errorKind ? t(`team.errorTitles.${errorKind}`) : t('team.updating')}
      message={t('team.copyAge', { elapsed: formatElapsed(serverTime), time })}
      action={action}
    />
  );
}
