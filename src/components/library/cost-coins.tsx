import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/design-system';
import type { VoiceKey } from '@/locales';

const COST_KEYS = [
  'library.voice.cost.low',
  'library.voice.cost.medium',
  'library.voice.cost.high',
] as const;

export function getCostKey(costLevel: number): VoiceKey {
  return COST_KEYS[costLevel - 1]!;
}

/** Decorative: the text or control beside it names the cost. */
export function CostCoins({ costLevel, size }: { costLevel: number; size: number }): ReactElement {
  return (
    <View style={styles.row}>
      {COST_KEYS.slice(0, costLevel).map((key) => (
        <Picture key={key} name="coin" size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
