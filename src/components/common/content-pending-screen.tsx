import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Picture } from '@/design-system';
import { useSyncStatus } from '@/hooks/records/use-sync-status';
import type { TranslationKey, VoiceKey } from '@/locales';
import { useWorkerSession } from '@/providers/worker-session-provider';

import { Screen } from './screen';

interface ContentPendingScreenProps {
  title: string;
  headingKey?: TranslationKey;
  /** Both shown and spoken. */
  messageKey?: VoiceKey;
}

/** Shown until the first sync has downloaded the programme's content. */
export function ContentPendingScreen({
  title,
  headingKey = 'downloads.notSynced',
  messageKey = 'downloads.voice.notSynced',
}: ContentPendingScreenProps): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useWorkerSession();
  const { isSyncing } = useSyncStatus();
  return (
    <Screen
      title={title}
      prompt={messageKey}
      footer={
        <Button
          icon="retry"
          label={t('common.tryAgain')}
          loading={isSyncing}
          onPress={() => void syncEngine.syncNow()}
        />
      }
    >
      <EmptyState
        picture={<Picture name="offline" size={160} />}
        title={t(headingKey)}
        message={t(messageKey)}
      />
    </Screen>
  );
}
