import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceCard, Picture, spacing } from '@/design-system';
import { type Referral, REFERRAL_OUTCOMES } from '@domain/records';

/** Pictures, since a tick means "done" elsewhere and would be pressed just to leave the screen. */
const OUTCOME_PICTURES = { attended: 'healthCentre', missed: 'village' } as const;

interface OutcomePickerProps {
  value: Referral['outcome'];
  onChange: (outcome: Referral['outcome']) => void;
}

export function OutcomePicker({ value, onChange }: OutcomePickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('referral.outcomeQuestion')} style={styles.choices}>
      {REFERRAL_OUTCOMES.map((outcome) => (
        <ChoiceCard
          key={outcome}
          layout="column"
          label={t(`referral.outcomes.${outcome}`)}
          picture={<Picture name={OUTCOME_PICTURES[outcome]} size={48} />}
          selected={outcome === value}
          onPress={() => onChange(outcome)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { flexDirection: 'row', gap: spacing.sm } });
