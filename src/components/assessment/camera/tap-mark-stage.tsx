import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Picture, Text } from '@/design-system';
import type { TapePhoto } from '@/services/device/tape-camera';
import type { Point } from '@/services/tape-reader';

import { RetryActions, type RetryHandlers } from './retry-actions';
import { TapePhotoView } from './tape-photo-view';
import { type StepFrame, StepScreen } from '../steps/step-screen';
import { stepStyles } from '../steps/step-styles';

const ZOOM = 1.4;

interface TapMarkStageProps extends StepFrame, RetryHandlers {
  photo: TapePhoto;
  onTap: (photoPoint: Point) => void;
}

/** A standard tape has no words that locate its mark, so the worker points to it. */
export function TapMarkStage({
  photo,
  onTap,
  onRetake,
  onType,
  ...frame
}: TapMarkStageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StepScreen
      {...frame}
      prompt="camera.voice.tapMark"
      footer={<RetryActions onRetake={onRetake} onType={onType} />}
    >
      <View style={stepStyles.centeredRow}>
        <Picture name="tapeTapArrow" size={80} />
        <Text role="heading" variant="heading" style={stepStyles.flexible}>
          {t('camera.tapMark')}
        </Text>
      </View>
      <TapePhotoView photo={photo} zoom={ZOOM} onTap={onTap} />
    </StepScreen>
  );
}
