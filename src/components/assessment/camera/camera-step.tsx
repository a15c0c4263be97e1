import { type ReactElement, useState } from 'react';

import { useTapeCapture } from '@/hooks/assessment/use-tape-capture';
import type { VoiceKey } from '@/locales';
import type { CameraFailure } from '@/services/device/tape-camera';
import type { TapeReading } from '@/services/tape-reader';

import { AimStage } from './aim-stage';
import { ConfirmStage } from './confirm-stage';
import { HelpStage } from './help-stage';
import { PrintCheckStage } from './print-check-stage';
import { TapMarkStage } from './tap-mark-stage';
import type { StepFrame } from '../steps/step-screen';

interface CameraStepProps extends StepFrame {
  isPrintChecked: boolean;
  onPrintChecked: () => void;
  onConfirm: (reading: TapeReading) => void;
  /** Opens the pad for this and later assessments. `reasonKey` tells the worker why. */
  onPreferPad: (reasonKey?: VoiceKey) => void;
  /** Opens the pad for this measurement only. */
  onTypeOnce: (reasonKey?: VoiceKey) => void;
  onProblem: () => void;
}

export function CameraStep({
  isPrintChecked,
  onPrintChecked,
  onConfirm,
  onPreferPad,
  onTypeOnce,
  onProblem,
  ...frame
}: CameraStepProps): ReactElement {
  const { state, capture, locateMark, retake } = useTapeCapture(() => handleFailure('unavailable'));

  const [isTorchOn, setIsTorchOn] = useState(false);

  function handleFailure(failure: CameraFailure): void {
    onPreferPad(`camera.voice.${failure}`);
  }

  const photoFrame = { title: frame.title, onBack: retake };
  const retryHandlers = { onRetake: retake, onType: onTypeOnce };
  switch (state.stage) {
    case 'aim':
    case 'reading':
    case 'failed':
      return (
        <AimStage
          {...frame}
          isReading={state.stage === 'reading'}
          isTorchOn={isTorchOn}
          onTorchChange={setIsTorchOn}
          onCapture={capture}
          onFailure={handleFailure}
          onUsePad={onPreferPad}
          onProblem={onProblem}
        />
      );
    case 'help':
      return <HelpStage {...photoFrame} {...retryHandlers} cause={state.cause} />;
    case 'tapMark':
      return (
        <TapMarkStage {...photoFrame} {...retryHandlers} photo={state.photo} onTap={locateMark} />
      );
    case 'confirm':
      return state.markPoint === null && !isPrintChecked ? (
        <PrintCheckStage {...photoFrame} onPass={onPrintChecked} onUseAnotherTape={retake} />
      ) : (
        <ConfirmStage
          {...photoFrame}
          {...retryHandlers}
          offer={state}
          onConfirm={() => onConfirm(state.reading)}
          onColorMismatch={() => onTypeOnce('camera.voice.colourMismatch')}
        />
      );
  }
}
