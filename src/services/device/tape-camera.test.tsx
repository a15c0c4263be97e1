import { render, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { createRef } from 'react';

import { expoTapeCamera } from './tape-camera';

const mockFiles = new Set();
const mockSaveAsync = jest.fn();

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return {
    useCameraPermissions: jest.fn(),
    CameraView: ({ ref }) => {
      useImperativeHandle(ref, () => ({
        takePictureAsync: async () => (mockFiles.add('captured.jpg'), { uri: 'captured.jpg' }),
      }));
      return null;
    },
  };
});
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ delete: () => mockFiles.delete(uri) })),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: () => mockSaveAsync(), release: () => undefined };
  const context = {
    resize: () => context,
    renderAsync: async () => image,
    release: () => undefined,
  };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => context } };
});

function takePhoto() {
  const ref = createRef();
  render(<expoTapeCamera.Preview ref={ref} onFailure={jest.fn()} />);
  return ref.current.takePhoto();
}

beforeEach(() => {
  jest.useRealTimers();
  mockFiles.clear();
  useCameraPermissions.mockReturnValue([{ granted: true }]);
  mockSaveAsync.mockImplementation(async () => {
    mockFiles.add('upright.jpg');
    return { uri: 'upright.jpg', base64: 'AAAA', width: 1440, height: 1920 };
  });
});

it('returns the upright photo with a copy in memory', async () => {
  expect(await takePhoto()).toEqual({
    fileUri: 'upright.jpg',
    source: { uri: 'data:image/jpeg;base64,AAAA' },
    width: 1440,
    height: 1920,
  });
});

it('leaves no file once the photo is deleted', async () => {
  expoTapeCamera.deletePhoto(await takePhoto());

  expect([...mockFiles]).toEqual([]);
});

it('leaves no file when re-encoding fails', async () => {
  mockSaveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(takePhoto()).rejects.toThrow('ENOSPC');
  expect([...mockFiles]).toEqual([]);
});

it.each([
  [{ granted: true }, [['unavailable']]],
  [null, []],
])('with permission %p and no image after 8 s, reports %p', (permission, expectedCalls) => {
  jest.useFakeTimers();
  useCameraPermissions.mockReturnValue([permission]);
  const onFailure = jest.fn();

  render(<expoTapeCamera.Preview ref={createRef()} onFailure={onFailure} />);
  jest.advanceTimersByTime(8000);

  expect(onFailure.mock.calls).toEqual(expectedCalls);
});

it('reports a refused permission', async () => {
  useCameraPermissions.mockReturnValue([{ granted: false }, async () => ({ granted: false })]);
  const onFailure = jest.fn();

  render(<expoTapeCamera.Preview ref={createRef()} onFailure={onFailure} />);

  await waitFor(() => expect(onFailure).toHaveBeenCalledWith('denied'));
});

it('does not request a permission that is already granted', () => {
  const requestPermission = jest.fn();
  useCameraPermissions.mockReturnValue([{ granted: true }, requestPermission]);

  render(<expoTapeCamera.Preview ref={createRef()} onFailure={jest.fn()} />);

  expect(requestPermission).not.toHaveBeenCalled();
});
