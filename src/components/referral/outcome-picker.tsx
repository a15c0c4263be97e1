import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REFERRAL_STATE_ICONS } from '@/components/common/referral-status';
import { Button, IconButton, spacing, Text } from '@/design-system';
import { useLocalMutation } from '@/hooks/records/use-local-mutation';
import { useServices } from '@/providers/services-provider';
import { useVoice } from '@/providers/voice-provider';
import { type Referral, REFERRAL_OUTCOMES } from '@domain/records';

const ANSWER_KEYS = { attended: 'common.yes', missed: 'common.no' } as const;

export function OutcomePicker({ referral }: { referral: Referral }): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const { haptics } = useServices();
  const recordOutcome = useLocalMutation((database, outcome: Referral['outcome']) =>
    database.referrals.update(referral.id, { outcome }),
  );

  function saveOutcome(outcome: Referral['outcome']): void {
    recordOutcome.mutate(outcome, {
      onSuccess() {
        haptics.play('success');
        voice.speak(outcome ? `referral.voice.state.${outcome}` : 'referral.voice.askOutcome');
      },
    });
  }

  return (
    <>
      <Text variant="label" align="center">
        {t('referral.outcomeQuestion')}
      </Text>
      <View style={styles.row}>
        {REFERRAL_OUTCOMES.map((outcome) => (
          <Button
            key={outcome}
            icon={REFERRAL_STATE_ICONS[outcome]}
            label={t(ANSWER_KEYS[outcome])}
            variant={referral.outcome === outcome ? 'primary' : 'outline'}
            onPress={() => saveOutcome(outcome)}
            style={styles.answer}
          />
        ))}
        {referral.outcome !== null && (
          <IconButton
            icon="undo"
            label={t('referral.clearOutcome')}
            onPress={() => saveOutcome(null)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  answer: { flex: 1 },
});
