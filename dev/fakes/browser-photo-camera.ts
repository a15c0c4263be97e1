import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoCamera } from '@/services/device/photo-camera';

/** Opens a file chooser in place of the camera. */
export const browserPhotoCamera: PhotoCamera = {
  async takePhoto() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return { status: 'cancelled' };
    const image = await ImageManipulator.manipulate(asset.uri).resize({ width: 160 }).renderAsync();
    const { base64 = '' } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: 0.6,
      base64: true,
    });
    return { status: 'captured', base64 };
  },
  recoverPhoto: async () => ({ status: 'cancelled' }),
};
