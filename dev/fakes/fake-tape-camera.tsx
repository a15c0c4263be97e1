import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Image, Pressable, StyleSheet, Text } from 'react-native';

import type { CameraFailure, TapeCamera, TapePreviewProps } from '@/services/device/tape-camera';
import type { TextRecognizer } from '@/services/device/text-recognizer';

import { SAMPLE_PHOTO_SIZE, SAMPLE_TAPES } from './sample-tapes';

export type FakeCameraState = 'working' | CameraFailure;

export interface FakeTapeCamera extends TapeCamera {
  state: FakeCameraState;
  /** The name of the entry of `SAMPLE_TAPES` that is in view. */
  sampleName: string;
  /** The photos that were taken and not deleted. */
  fileUris: Set<string>;
}

function findSampleIndex(name: string): number {
  return SAMPLE_TAPES.findIndex((sample) => sample.name === name);
}

/** Shows sample photos in place of a camera. Its label switches to the next sample. */
export function createFakeTapeCamera(state: FakeCameraState = 'working'): FakeTapeCamera {
  function FakeTapePreview({ ref, onReady, onFailure }: TapePreviewProps): ReactElement {
    const [sampleIndex, setSampleIndex] = useState(findSampleIndex(camera.sampleName));
    const { name, source } = SAMPLE_TAPES[sampleIndex] ?? SAMPLE_TAPES[0];

    const reportState = useEffectEvent(() =>
      camera.state === 'working' ? onReady() : onFailure(camera.state),
    );
    useEffect(() => reportState(), []);
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        camera.sampleName = name;
        camera.fileUris.add(name);
        return { fileUri: name, source, ...SAMPLE_PHOTO_SIZE };
      },
    }));

    return (
      <>
        <Image source={source} style={styles.photo} />
        <Pressable
          role="button"
          onPress={() => setSampleIndex((sampleIndex + 1) % SAMPLE_TAPES.length)}
          style={styles.label}
        >
          <Text style={styles.text}>Fake camera: {name} ›</Text>
        </Pressable>
      </>
    );
  }

  const camera: FakeTapeCamera = {
    state,
    sampleName: SAMPLE_TAPES[0].name,
    fileUris: new Set(),
    Preview: FakeTapePreview,
    deletePhoto: (photo) => void camera.fileUris.delete(photo.fileUri),
  };
  return camera;
}

/** Returns the stored words of a photo from `createFakeTapeCamera`. */
export function createFakeTextRecognizer(): TextRecognizer {
  return { recognizeWords: async (fileUri) => SAMPLE_TAPES[findSampleIndex(fileUri)]?.words ?? [] };
}

const styles = StyleSheet.create({
  photo: { width: '100%', height: '100%' },
  label: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: 56,
  },
  text: { padding: 6, color: 'white', backgroundColor: 'black' },
});
