import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/create-themed-styles';
import { useIsCompact } from '../theme/use-is-compact';
import { radius, touchTarget } from '../tokens/dimensions';
import { Control } from './control';
import { Icon } from './icon';
import { appendKey, DECIMAL_KEY } from './number-pad-input';
import { Text } from './text';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const KEY_INSET = 3;

interface NumberPadProps {
  value: string;
  onChange: (value: string) => void;
  /** Maximum count of digits before the decimal point. */
  maxLength: number;
  deleteLabel: string;
  /** The accessible label of the decimal key. The key is absent without it. */
  decimalLabel?: string;
  maxDecimalPlaces?: number;
  /** A control for the bottom left cell of a pad that has no decimal key. */
  accessory?: ReactNode;
  disabled?: boolean;
}

/** A full-width pad, 288 points high, or 256 on a compact screen. */
export function NumberPad({
  value,
  onChange,
  maxLength,
  deleteLabel,
  decimalLabel,
  maxDecimalPlaces = 1,
  accessory,
  disabled,
}: NumberPadProps): ReactElement {
  const styles = useStyles();
  const height = useIsCompact() ? touchTarget.compactPadKey : touchTarget.padKey;

  function renderKey(key: string, label = key): ReactElement {
    function handlePress(): void {
      const nextValue = appendKey(value, key, { maxLength, maxDecimalPlaces });
      if (nextValue !== value) onChange(nextValue);
    }
    return (
      <Control
        key={key}
        label={label}
        disabled={disabled}
        onPress={handlePress}
        style={styles.cell}
      >
        <View style={[styles.face, styles.digitFace]}>
          <Text variant="numeral">{key}</Text>
        </View>
      </Control>
    );
  }

  return (
    <View style={styles.pad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={[styles.row, { height }]}>
          {digits.map((digit) => renderKey(digit))}
        </View>
      ))}
      <View style={[styles.row, { height }]}>
        {decimalLabel === undefined ? (
          <View style={styles.cell}>
            <View style={styles.face}>{accessory}</View>
          </View>
        ) : (
          renderKey(DECIMAL_KEY, decimalLabel)
        )}
        {renderKey('0')}
        <Control
          label={deleteLabel}
          disabled={disabled}
          onPress={() => onChange(value.slice(0, -1))}
          style={styles.cell}
        >
          <View style={styles.face}>
            <Icon name="backspace" size={30} />
          </View>
        </Control>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pad: { alignSelf: 'stretch', marginHorizontal: -KEY_INSET },
  row: { flexDirection: 'row' },
  cell: { flex: 1, padding: KEY_INSET },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.choice },
  digitFace: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
}));
