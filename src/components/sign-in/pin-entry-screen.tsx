import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  borderWidth,
  Callout,
  createThemedStyles,
  NumberPad,
  Picture,
  type PictureName,
  radius,
  spacing,
  Text,
  useSizeByHeight,
} from '@/design-system';
import { useNotice } from '@/hooks/voice/use-notice';
import { PIN_LENGTH } from '@/services/auth/pin';

import { Screen, type ScreenProps } from '../common/screen';

interface PinEntryScreenProps extends Pick<
  ScreenProps,
  'title' | 'prompt' | 'onBack' | 'headerAccessory'
> {
  picture: PictureName;
  instruction: string;
  /** Replaces the instruction. */
  errorMessage: string | null;
  /** Called with the fourth digit. The entry is then cleared. */
  onSubmit: (pin: string) => Promise<void>;
  padAccessory?: ReactNode;
}

/** Digits are never shown or spoken. */
export function PinEntryScreen({
  picture,
  instruction,
  errorMessage,
  onSubmit,
  padAccessory,
  ...screenProps
}: PinEntryScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showSaveError } = useNotice();
  const pictureSize = useSizeByHeight({ compact: 72, regular: 104, tall: 200 });
  const [pin, setPin] = useState('');

  async function changePin(nextPin: string): Promise<void> {
    if (pin.length === PIN_LENGTH) return;
    setPin(nextPin);
    if (nextPin.length < PIN_LENGTH) return;
    await onSubmit(nextPin).catch(showSaveError);
    setPin('');
  }

  return (
    <Screen
      {...screenProps}
      footer={
        <NumberPad
          value={pin}
          onChange={changePin}
          maxLength={PIN_LENGTH}
          deleteLabel={t('common.deleteDigit')}
          accessory={padAccessory}
        />
      }
    >
      <View style={styles.entry}>
        <Picture name={picture} size={pictureSize} />
        <View
          accessible
          role="group"
          aria-label={t('signIn.pinProgress', { digitCount: pin.length })}
          style={styles.dots}
        >
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
          ))}
        </View>
        <View style={styles.message}>
          {errorMessage ? (
            <Callout variant="alert" message={errorMessage} />
          ) : (
            <Text tone="muted" align="center" scaleLimit="control">
              {instruction}
            </Text>
          )}
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  entry: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  dots: { flexDirection: 'row', gap: spacing.xl },
  dot: {
    width: 28,
    height: 28,
    borderRadius: radius.pill,
    borderWidth: borderWidth.selected,
    borderColor: colors.brand,
  },
  filledDot: { backgroundColor: colors.brand },
  message: { alignSelf: 'stretch', minHeight: 56 },
}));
