import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import { withRenderedImage } from './render-image';

export type CaptureResult =
  { status: 'captured'; base64: string } | { status: 'cancelled' } | { status: 'denied' };

/** Takes square JPEG portraits of at most `maxBytes`, with no EXIF data, and leaves no file behind. */
export interface PhotoCamera {
  takePhoto(maxBytes: number): Promise<CaptureResult>;
  /** Returns the photo of a capture during which Android terminated the app, if there is one. */
  recoverPhoto(maxBytes: number): Promise<CaptureResult>;
}

/** Tried in order until one fits. The last fits 15 kB even for an image of pure noise. */
const JPEG_ENCODINGS = [
  { sidePixels: 256, quality: 0.7 },
  { sidePixels: 256, quality: 0.45 },
  { sidePixels: 192, quality: 0.45 },
  { sidePixels: 128, quality: 0.3 },
];

/** Re-encoding drops the EXIF data, which holds the GPS position of the household. */
async function encodePortrait(original: ImageRef, maxBytes: number): Promise<string> {
  // The dimensions that the picker reports can precede the EXIF rotation; those of `original` cannot.
  const side = Math.min(original.width, original.height);
  const square = {
    originX: Math.floor((original.width - side) / 2),
    originY: Math.floor((original.height - side) / 2),
    width: side,
    height: side,
  };
  for (const { sidePixels, quality } of JPEG_ENCODINGS) {
    const { uri } = await withRenderedImage(
      ImageManipulator.manipulate(original).crop(square).resize({ width: sidePixels }),
      (portrait) => portrait.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
    );
    const file = new File(uri);
    const base64 = file.size <= maxBytes ? await file.base64() : null;
    file.delete();
    if (base64 !== null) return base64;
  }
  throw new Error(`No JPEG encoding fits maxBytes=${maxBytes}`);
}

async function consumeAsset(
  asset: ImagePickerAsset | undefined,
  maxBytes: number,
): Promise<CaptureResult> {
  if (!asset) return { status: 'cancelled' };
  try {
    const base64 = await withRenderedImage(ImageManipulator.manipulate(asset.uri), (original) =>
      encodePortrait(original, maxBytes),
    );
    return { status: 'captured', base64 };
  } finally {
    new File(asset.uri).delete();
  }
}

export const expoPhotoCamera: PhotoCamera = {
  async takePhoto(maxBytes) {
    if (!(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    const { assets } = await launchCameraAsync({ mediaTypes: 'images' });
    return consumeAsset(assets?.[0], maxBytes);
  },
  async recoverPhoto(maxBytes) {
    const result = await getPendingResultAsync();
    return consumeAsset(result && 'assets' in result ? result.assets?.[0] : undefined, maxBytes);
  },
};
