import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton, Picture, radius, spacing, Text, touchTarget } from '@/design-system';
import { useServices } from '@/providers/services-provider';
import type { CameraFailure, TapePreviewHandle } from '@/services/device/tape-camera';

import { GuideFrame } from './guide-frame';
import { type StepFrame, StepScreen } from '../steps/step-screen';
import { stepStyles } from '../steps/step-styles';

const SHUTTER_SIZE = 84;

interface AimStageProps extends StepFrame {
  isReading: boolean;
  isTorchOn: boolean;
  onTorchChange: (isTorchOn: boolean) => void;
  onCapture: (preview: TapePreviewHandle) => void;
  onFailure: (failure: CameraFailure) => void;
  onUsePad: () => void;
  onProblem: () => void;
}

export function AimStage({
  isReading,
  isTorchOn,
  onTorchChange,
  onCapture,
  onFailure,
  onUsePad,
  onProblem,
  ...frame
}: AimStageProps): ReactElement {
  const { t } = useTranslation();
  const { Preview } = useServices().tapeCamera;
  const previewRef = useRef<TapePreviewHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const isBusy = !isReady || isReading;

  return (
    <StepScreen
      {...frame}
      prompt="camera.voice.aim"
      footer={
        <View style={styles.controls}>
          <IconButton
            icon="help"
            variant="outline"
            size={touchTarget.mainAction}
            label={t('assessment.muac.problem')}
            onPress={onProblem}
          />
          <IconButton
            icon="camera"
            variant="primary"
            size={SHUTTER_SIZE}
            label={t('camera.takePhoto')}
            disabled={isBusy}
            onPress={() => previewRef.current && onCapture(previewRef.current)}
          />
          <IconButton
            icon="numberPad"
            variant="outline"
            size={touchTarget.mainAction}
            label={t('assessment.muac.usePad')}
            onPress={onUsePad}
          />
        </View>
      }
    >
      <View style={stepStyles.centeredRow}>
        <Picture name="measureArm" size={56} />
        <Text role="heading" variant="label" style={stepStyles.flexible}>
          {t('camera.aim')}
        </Text>
        <IconButton
          icon={isTorchOn ? 'torchOff' : 'torch'}
          variant={isTorchOn ? 'primary' : 'outline'}
          label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
          onPress={() => onTorchChange(!isTorchOn)}
        />
      </View>
      <View style={styles.preview}>
        <Preview
          ref={previewRef}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onFailure={onFailure}
        />
        <GuideFrame />
        {isBusy && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color="white"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    minHeight: 220,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: 'black',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
});
