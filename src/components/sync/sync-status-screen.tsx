import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/screen';
import { UnsyncedItemList } from '@/components/common/unsynced-item-list';
import { Button } from '@/design-system';
import { useSyncStatus, useUnsentAttachmentCount } from '@/hooks/records/use-sync-status';
import { useToday } from '@/hooks/records/use-today';
import { useWorkerSession } from '@/providers/worker-session-provider';
import { summarizeSync } from '@/services/sync/sync-summary';
import type { PromptSegment } from '@/services/voice/prompt';
import { buildRelativeDatePrompt } from '@/services/voice/relative-date-prompt';
import { toCalendarDate } from '@domain/calendar-date';

import { SyncSummaryCard } from './sync-summary-card';
import { SyncTimes } from './sync-times';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const { syncEngine } = useWorkerSession();
  const recordStatus = useSyncStatus();
  const { data: attachmentCount = 0 } = useUnsentAttachmentCount();
  const status = { ...recordStatus, unsyncedCount: recordStatus.unsyncedCount + attachmentCount };
  const manualSync = useMutation({ mutationFn: () => syncEngine.syncNow() });

  // A change of state is spoken, so automatic syncs do not show as `syncing`.
  const state = manualSync.isPending ? 'syncing' : summarizeSync(status);
  const { failedCount, lastSuccessAt } = status;
  const pendingCount = status.unsyncedCount - failedCount;

  const prompt: PromptSegment[] = [`sync.voice.states.${state}`];
  if (pendingCount > 0) prompt.push('sync.voice.pending', pendingCount);
  if (failedCount > 0) prompt.push('sync.voice.failed', failedCount);
  if (lastSuccessAt && state !== 'syncing') {
    prompt.push(
      'sync.voice.lastSuccess',
      ...buildRelativeDatePrompt(toCalendarDate(lastSuccessAt), today),
    );
  }

  const mainAction = status.needsSignIn ? (
    <Button icon="key" label={t('sync.signIn')} onPress={() => router.push('/renew-session')} />
  ) : (
    <Button
      icon="sync"
      label={t('sync.syncNow')}
      loading={manualSync.isPending}
      onPress={() => manualSync.mutate()}
    />
  );

  return (
    <Screen title={t('sync.title')} prompt={status.isLoading ? [] : prompt} footer={mainAction}>
      {!status.isLoading && (
        <SyncSummaryCard state={state} pendingCount={pendingCount} failedCount={failedCount} />
      )}
      <SyncTimes lastSuccessAt={lastSuccessAt} lastFailureAt={status.lastFailureAt} />
      <UnsyncedItemList title={t('sync.onThisPhone')} />
    </Screen>
  );
}
