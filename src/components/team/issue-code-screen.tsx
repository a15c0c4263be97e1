import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/common/screen';
import {
  Button,
  Callout,
  EmptyState,
  Picture,
  PressableCard,
  spacing,
  Text,
} from '@/design-system';
import { useTeamAction } from '@/hooks/team/use-team-action';
import { useVoice } from '@/providers/voice-provider';

import { WorkerGate, type WorkerScreenProps } from './team-gate';
import { WorkerHeading } from './worker-heading';

function CodeIssuer({ summary: { worker } }: WorkerScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const voice = useVoice();
  const { data, mutate, isPending } = useTeamAction((api) => api.issueSignInCode(worker.id), {
    changesTeam: false,
  });

  if (!data) {
    return (
      <Screen
        title={t('team.code.title')}
        prompt="team.voice.codeIntro"
        footer={
          <Button
            icon="key"
            label={t('team.code.issue')}
            loading={isPending}
            onPress={() => mutate()}
          />
        }
      >
        <EmptyState
          picture={<Picture name="key" size={160} />}
          title={worker.name}
          message={t('team.voice.codeIntro')}
        />
      </Screen>
    );
  }

  const groups = data.code.match(/\d{4}/g) ?? [];
  const digitsPrompt = groups.map((digits) => ({ digits }));
  return (
    <Screen
      title={t('team.code.title')}
      prompt={['team.voice.codeIs', ...digitsPrompt, 'team.voice.codeRules']}
      footer={
        <Button
          icon="check"
          label={t('common.done')}
          onPress={() => router.dismissTo(`/team/${worker.id}`)}
        />
      }
    >
      <WorkerHeading worker={worker} />
      <PressableCard
        variant="outlined"
        label={`${t('team.code.title')}: ${[...data.code].join(' ')}`}
        onPress={() => voice.speak(digitsPrompt)}
        style={styles.code}
      >
        {groups.map((digits, index) => (
          <Text key={index} variant="hero" tone="brand" align="center" style={styles.digits}>
            {digits}
          </Text>
        ))}
      </PressableCard>
      <Callout icon="clock" message={t('team.voice.codeRules')} />
    </Screen>
  );
}

export function IssueCodeScreen(): ReactElement {
  return <WorkerGate>{(props) => <CodeIssuer {...props} />}</WorkerGate>;
}

const styles = StyleSheet.create({
  code: { flexGrow: 1, justifyContent: 'center', gap: 0, paddingVertical: spacing.md },
  digits: { letterSpacing: spacing.sm, fontVariant: ['tabular-nums'] },
});
