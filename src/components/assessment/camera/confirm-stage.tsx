import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Control, radius, spacing, StatusShape, Text, useTheme } from '@/design-system';
import type { OfferedReading } from '@/hooks/assessment/use-tape-capture';
import { buildMuacPrompt } from '@/services/voice/muac-prompt';
import { classifyMuac } from '@domain/nutrition-status';

import { RetryActions, type RetryHandlers } from './retry-actions';
import { TapePhotoView } from './tape-photo-view';
import { MeasuredValue } from '../measured-value';
import { RepeatedTapGuard } from '../repeated-tap-guard';
import { type StepFrame, StepScreen } from '../steps/step-screen';
import { stepStyles } from '../steps/step-styles';

/** In the order of the tape's bands. */
const TAPE_COLORS = ['red', 'yellow', 'green'] as const;

interface ConfirmStageProps extends StepFrame, RetryHandlers {
  offer: OfferedReading;
  onConfirm: () => void;
  onColorMismatch: () => void;
}

export function ConfirmStage({
  offer: { photo, reading, kind, markPoint },
  onConfirm,
  onColorMismatch,
  onRetake,
  onType,
  ...frame
}: ConfirmStageProps): ReactElement {
  const { t } = useTranslation();
  const { status } = useTheme();

  const colorChoices = (
    <View style={stepStyles.row}>
      {TAPE_COLORS.map((color) => (
        <Control
          key={color}
          label={t(`common.status.${color}`)}
          onPress={color === classifyMuac(reading.muacMm) ? onConfirm : onColorMismatch}
          style={[styles.color, { backgroundColor: status[color].fill }]}
        >
          <StatusShape status={color} size={32} isOnFill />
          <Text variant="captionStrong" scaleLimit="fixed" color={status[color].onFill}>
            {t(`common.status.${color}`)}
          </Text>
        </Control>
      ))}
    </View>
  );

  return (
    <StepScreen
      {...frame}
      prompt={[
        ...buildMuacPrompt(reading.muacMm),
        kind === 'colour' ? 'camera.voice.colourQuestion' : 'camera.voice.confirm',
      ]}
      footer={
        <RepeatedTapGuard>
          <RetryActions onRetake={onRetake} onType={onType} />
          {kind === 'colour' ? (
            <>
              <Text variant="label" align="center">
                {t('camera.colourQuestion')}
              </Text>
              {colorChoices}
            </>
          ) : (
            <Button icon="check" label={t('camera.confirm')} onPress={onConfirm} />
          )}
        </RepeatedTapGuard>
      }
    >
      <TapePhotoView photo={photo} markPoint={markPoint} />
      <View style={stepStyles.centered}>
        <MeasuredValue
          variant={kind === 'colour' ? 'display' : 'hero'}
          value={reading.muacMm}
          unit={t('common.millimetres')}
        />
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  color: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.choice,
  },
});
