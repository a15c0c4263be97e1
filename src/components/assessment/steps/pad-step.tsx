import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Callout,
  NumberPad,
  Picture,
  type PictureName,
  spacing,
  Text,
  useIsCompact,
  useSizeByHeight,
} from '@/design-system';
import type { VoiceKey } from '@/locales';

import { type StepFrame, StepScreen } from './step-screen';
import { stepStyles } from './step-styles';
import { MeasuredValue } from '../measured-value';

interface PadStepProps extends StepFrame {
  promptKey: VoiceKey;
  errorKey: VoiceKey | null;
  picture: PictureName;
  label: string;
  unit: string;
  pad: Omit<ComponentProps<typeof NumberPad>, 'deleteLabel'>;
  /** Shown under the value, unless there is an error. */
  scale?: ReactNode;
  footer: ReactNode;
}

/** One number, typed on the app's own pad. */
export function PadStep({
  promptKey,
  errorKey,
  picture,
  label,
  unit,
  pad,
  scale,
  ...screenProps
}: PadStepProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isCrowded = Boolean(scale ?? errorKey);
  const pictureSize = useSizeByHeight(
    isCrowded ? { compact: 56, regular: 80, tall: 144 } : { compact: 108, regular: 132, tall: 160 },
  );

  return (
    <StepScreen {...screenProps} prompt={errorKey ? [promptKey, errorKey] : promptKey}>
      <View style={[stepStyles.stage, styles.stage]}>
        <View style={[stepStyles.centeredRow, styles.reading]}>
          <Picture name={picture} size={pictureSize} />
          <View style={styles.value}>
            {!(isCompact && isCrowded) && (
              <Text variant="captionStrong" tone="muted">
                {label}
              </Text>
            )}
            <MeasuredValue value={pad.value} unit={unit} />
          </View>
        </View>
        {errorKey ? <Callout variant="alert" message={t(errorKey)} /> : scale}
      </View>
      <NumberPad {...pad} deleteLabel={t('common.deleteDigit')} />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  stage: { gap: spacing.xs, marginBottom: -spacing.sm },
  reading: { justifyContent: 'center', gap: spacing.lg },
  // Wide enough for three digits, so that the picture stays still while they are typed.
  value: { flexShrink: 1, minWidth: 128 },
});
