import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Callout, IconButton, spacing, Text } from '@/design-system';
import { useChildList } from '@/hooks/children/use-child-list';
import { useSyncStatus } from '@/hooks/records/use-sync-status';
import { useCurrentWorker } from '@/hooks/session/use-current-worker';
import { useVisitCounts } from '@/hooks/visits/use-visit-counts';
import type { PromptSegment } from '@/services/voice/prompt';

import { HomeTiles } from './home-tiles';
import { SyncChip } from './sync-chip';
import { VisitsCard } from './visits-card';
import { Screen } from '../common/screen';

/** Both tiles of the first row open this list, so it is kept current while Home is shown. */
function ChildListPreloader(): null {
  useChildList();
  return null;
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const worker = useCurrentWorker();
  const visitCounts = useVisitCounts().data;
  const { unsyncedCount, needsSignIn } = useSyncStatus();

  const prompt: PromptSegment[] = [needsSignIn ? 'home.voice.signInAgain' : 'home.voice.prompt'];
  if (visitCounts?.dueCount) prompt.push('home.voice.visitsDue', visitCounts.dueCount);
  if (unsyncedCount > 0) prompt.push('home.voice.unsynced', unsyncedCount);

  return (
    <Screen
      title={
        <View style={styles.controls}>
          <SyncChip />
          <IconButton
            icon="settings"
            label={t('settings.title')}
            onPress={() => router.push('/settings')}
          />
        </View>
      }
      prompt={prompt}
      onBack={null}
    >
      <Text role="heading" variant="heading" numberOfLines={2} scaleLimit="control">
        {t('home.greeting')} {worker.name}
      </Text>
      {needsSignIn && (
        <Callout
          variant="alert"
          icon="syncFailed"
          title={t('home.signInAgain')}
          message={t('home.voice.signInAgain')}
          action={
            <IconButton
              icon="key"
              variant="primary"
              label={t('home.signInAgain')}
              onPress={() => router.push('/renew-session')}
            />
          }
        />
      )}
      <VisitsCard counts={visitCounts} />
      <HomeTiles role={worker.role} />
      <ChildListPreloader />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
});
