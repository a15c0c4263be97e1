import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceCard, IconButton, Picture, spacing } from '@/design-system';
import { useLocalMutation } from '@/hooks/records/use-local-mutation';
import { useServices } from '@/providers/services-provider';
import { useVoice } from '@/providers/voice-provider';
import { type Referral, REFERRAL_OUTCOMES } from '@domain/records';

/** Pictures, since a tick means "done" elsewhere and would be pressed just to leave the screen. */
const OUTCOME_PICTURES = { attended: 'healthCentre', missed: 'village' } as const;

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
    <View style={styles.row}>
      <View role="radiogroup" aria-label={t('referral.outcomeQuestion')} style={styles.choices}>
        {REFERRAL_OUTCOMES.map((outcome) => (
          <ChoiceCard
            key={outcome}
            layout="column"
            label={t(`referral.outcomes.${outcome}`)}
            picture={<Picture name={OUTCOME_PICTURES[outcome]} size={48} />}
            selected={referral.outcome === outcome}
            onPress={() => saveOutcome(outcome)}
          />
        ))}
      </View>
      {referral.outcome !== null && (
        <IconButton
          icon="undo"
          label={t('referral.clearOutcome')}
          onPress={() => saveOutcome(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  choices: { flex: 1, flexDirection: 'row', gap: spacing.sm },
});
