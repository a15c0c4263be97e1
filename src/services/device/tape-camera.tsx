import { CameraView, useCameraPermissions } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ComponentType,
  type ReactElement,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type ImageSourcePropType, Platform, StyleSheet } from 'react-native';

import { withRenderedImage } from './render-image';

/** The pixels are upright and carry no EXIF rotation, so recognition and display agree. */
export interface TapePhoto {
  fileUri: string;
  /** A copy in memory, which can be shown after the file is deleted. */
  source: ImageSourcePropType;
  width: number;
  height: number;
}

export interface TapePreviewHandle {
  takePhoto(): Promise<TapePhoto>;
}

export type CameraFailure = 'denied' | 'unavailable';

export interface TapePreviewProps {
  ref: Ref<TapePreviewHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onFailure: (failure: CameraFailure) => void;
}

export interface TapeCamera {
  /** Asks for the permission, then fills its parent with the centre of the camera's image. */
  Preview: ComponentType<TapePreviewProps>;
  deletePhoto(photo: TapePhoto): void;
}

/** Android takes the nearest size that the sensor has; iOS accepts only its named presets. */
const PICTURE_SIZE = Platform.select({ android: '2560x1920', default: '1920x1080' });
const PHOTO_WIDTH_PX = 1440;
/** A missing or busy camera can report neither readiness nor an error. */
const READY_TIMEOUT_MS = 8000;

/** Re-encoding applies the EXIF rotation, which ML Kit's coordinates ignore on iOS. */
async function createUprightPhoto(capturedUri: string): Promise<TapePhoto> {
  try {
    const { uri, base64, width, height } = await withRenderedImage(
      ImageManipulator.manipulate(capturedUri).resize({ width: PHOTO_WIDTH_PX }),
      (image) => image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85, base64: true }),
    );
    return { fileUri: uri, source: { uri: `data:image/jpeg;base64,${base64}` }, width, height };
  } finally {
    new File(capturedUri).delete();
  }
}

function ExpoTapePreview({
  ref,
  isTorchOn,
  onReady,
  onFailure,
}: TapePreviewProps): ReactElement | null {
  const cameraRef = useRef<CameraView>(null);
  const [permission, requestPermission] = useCameraPermissions();
  const [isReady, setIsReady] = useState(false);
  const isGranted = permission?.granted;

  const reportFailure = useEffectEvent(onFailure);
  useEffect(() => {
    // Android pauses the app even to request a granted permission, which would stop the prompt.
    if (isGranted !== false) return;
    requestPermission().then(
      ({ granted }) => granted || reportFailure('denied'),
      () => reportFailure('unavailable'),
    );
  }, [isGranted, requestPermission]);

  useEffect(() => {
    if (!isGranted || isReady) return undefined;
    const timer = setTimeout(() => reportFailure('unavailable'), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isGranted, isReady]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called with no mounted CameraView');
      const { uri } = await cameraRef.current.takePictureAsync({ shutterSound: false });
      return createUprightPhoto(uri);
    },
  }));

  if (!isGranted) return null;
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      pictureSize={PICTURE_SIZE}
      enableTorch={isTorchOn}
      onCameraReady={() => {
        setIsReady(true);
        onReady();
      }}
      onMountError={() => onFailure('unavailable')}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const expoTapeCamera: TapeCamera = {
  Preview: ExpoTapePreview,
  deletePhoto: (photo) => new File(photo.fileUri).delete(),
};
