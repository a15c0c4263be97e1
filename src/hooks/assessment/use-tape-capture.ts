import { useEffect, useEffectEvent, useState } from 'react';

import { type ConfirmationKind, getConfirmationKind } from '@domain/camera-reading';
import { useServices } from '@/providers/services-provider';
import type { TapePhoto, TapePreviewHandle } from '@/services/device/tape-camera';
import {
  hasStandardNumerals,
  type Point,
  readKulaTape,
  readStandardTape,
  type RecognizedWord,
  type TapeReading,
} from '@/services/tape-reader';

export type HelpCause = 'unreadable' | 'uncertain';

export interface OfferedReading {
  photo: TapePhoto;
  reading: TapeReading;
  kind: ConfirmationKind;
  /** The worker's tap on a standard tape; null for a Kula tape. */
  markPoint: Point | null;
}

export type CaptureState =
  | { stage: 'aim' | 'reading' | 'failed' }
  | { stage: 'help'; cause: HelpCause }
  | { stage: 'tapMark'; photo: TapePhoto; words: RecognizedWord[] }
  | ({ stage: 'confirm' } & OfferedReading);

interface TapeCapture {
  state: CaptureState;
  capture(preview: TapePreviewHandle): void;
  locateMark(markPoint: Point): void;
  retake(): void;
}

function offerReading(
  reading: TapeReading | null,
  photo: TapePhoto,
  markPoint: Point | null,
): CaptureState {
  if (!reading) return { stage: 'help', cause: 'unreadable' };
  const kind = getConfirmationKind(reading);
  return kind
    ? { stage: 'confirm', photo, reading, kind, markPoint }
    : { stage: 'help', cause: 'uncertain' };
}

/**
 * Takes a photo to a reading; the words in the photo decide which tape it shows. Calls `onFailure`
 * when the camera or the text recognition fails, unless the step has closed meanwhile.
 */
export function useTapeCapture(onFailure: () => void): TapeCapture {
  const { tapeCamera, textRecognizer } = useServices();
  const [state, setState] = useState<CaptureState>({ stage: 'aim' });

  const reportFailure = useEffectEvent(onFailure);
  useEffect(() => {
    if (state.stage === 'failed') reportFailure();
  }, [state.stage]);

  async function readPhoto(preview: TapePreviewHandle): Promise<CaptureState> {
    const photo = await preview.takePhoto();
    const words = await textRecognizer
      .recognizeWords(photo.fileUri)
      .finally(() => tapeCamera.deletePhoto(photo));
    const reading = readKulaTape(words);
    const isStandardTape = !reading && hasStandardNumerals(words);
    return isStandardTape ? { stage: 'tapMark', photo, words } : offerReading(reading, photo, null);
  }

  return {
    state,
    capture(preview) {
      setState({ stage: 'reading' });
      readPhoto(preview).then(setState, () => setState({ stage: 'failed' }));
    },
    locateMark(markPoint) {
      if (state.stage !== 'tapMark') return;
      setState(offerReading(readStandardTape(state.words, markPoint), state.photo, markPoint));
    },
    retake: () => setState({ stage: 'aim' }),
  };
}
