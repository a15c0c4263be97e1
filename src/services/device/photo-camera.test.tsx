import * as ImagePicker from 'expo-image-picker';

import { expoPhotoCamera } from './photo-camera';

const mockFileSizes = new Map();
const mockCrop = jest.fn();
let mockEncodedSizes = [];

jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    size: mockFileSizes.get(uri),
    base64: async () => `bytes of ${uri}`,
    delete: () => mockFileSizes.delete(uri),
  })),
}));
jest.mock('expo-image-manipulator', () => {
  const image = {
    width: 3000,
    height: 4000,
    release: () => undefined,
    saveAsync: async () => {
      const size = mockEncodedSizes.shift();
      mockFileSizes.set(`${size}.jpg`, size);
      return { uri: `${size}.jpg` };
    },
  };
  const context = {
    crop: (square) => (mockCrop(square), context),
    resize: () => context,
    renderAsync: async () => image,
    release: () => undefined,
  };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => context } };
});

const PICKER_RESULT = { canceled: false, assets: [{ uri: 'original.jpg' }] };

beforeEach(() => {
  mockFileSizes.clear();
  mockFileSizes.set('original.jpg', 3_000_000);
  mockEncodedSizes = [21_000, 14_000];
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);
});

test('returns the first re-encoding that fits the limit', async () => {
  expect(await expoPhotoCamera.takePhoto(15_000)).toEqual({
    status: 'captured',
    base64: 'bytes of 14000.jpg',
  });
});

test('crops the centre square', async () => {
  await expoPhotoCamera.takePhoto(15_000);
  expect(mockCrop).toHaveBeenCalledWith({ originX: 0, originY: 500, width: 3000, height: 3000 });
});

test('leaves no unencrypted file behind', async () => {
  await expoPhotoCamera.takePhoto(15_000);
  expect([...mockFileSizes.keys()]).toEqual([]);
});

test('reports a denied permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await expoPhotoCamera.takePhoto(15_000)).toEqual({ status: 'denied' });
});

test('reports a cancelled capture', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await expoPhotoCamera.takePhoto(15_000)).toEqual({ status: 'cancelled' });
});

test('recovers the photo of a capture that outlived the app', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(PICKER_RESULT);
  expect(await expoPhotoCamera.recoverPhoto(15_000)).toMatchObject({ status: 'captured' });
});
