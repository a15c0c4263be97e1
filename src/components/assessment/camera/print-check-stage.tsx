import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Picture, useSizeByHeight } from '@/design-system';

import { type StepFrame, StepScreen } from '../steps/step-screen';

interface PrintCheckStageProps extends StepFrame {
  onPass: () => void;
  onUseAnotherTape: () => void;
}

/** The camera cannot detect a shrunken print, which reads a red arm as yellow. */
export function PrintCheckStage({
  onPass,
  onUseAnotherTape,
  ...frame
}: PrintCheckStageProps): ReactElement {
  const { t } = useTranslation();
  const [isRejected, setIsRejected] = useState(false);
  const pictureSize = useSizeByHeight({ compact: 112, regular: 168, tall: 240 });

  if (isRejected) {
    return (
      <StepScreen
        {...frame}
        onBack={() => setIsRejected(false)}
        prompt="camera.voice.printRejected"
        footer={
          <Button
            icon="retry"
            label={t('camera.printCheck.useAnother')}
            onPress={onUseAnotherTape}
          />
        }
      >
        <EmptyState
          picture={<Picture name="cannotMeasure" size={pictureSize} />}
          title={t('camera.printCheck.rejectedTitle')}
          message={t('camera.voice.printRejected')}
        />
      </StepScreen>
    );
  }
  return (
    <StepScreen
      {...frame}
      prompt="camera.voice.printCheck"
      footer={
        <>
          <Button
            icon="close"
            variant="outline"
            label={t('camera.printCheck.doesNotFit')}
            onPress={() => setIsRejected(true)}
          />
          <Button icon="check" label={t('camera.printCheck.fits')} onPress={onPass} />
        </>
      }
    >
      <EmptyState
        picture={<Picture name="printCheck" size={pictureSize} />}
        title={t('camera.printCheck.title')}
        message={t('camera.printCheck.instruction')}
      />
    </StepScreen>
  );
}
