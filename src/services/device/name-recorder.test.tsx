import { renderHook } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';

import { useExpoNameRecorder } from './name-recorder';

const mockFile = { exists: true, base64: async () => 'AAAA', delete: jest.fn() };
const mockRecorder = {
  uri: 'file:///cache/recording.aac',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
};

jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));
jest.mock('expo-audio', () => ({
  AudioQuality: {},
  IOSOutputFormat: {},
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: false })),
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: () => mockRecorder,
}));

const renderRecorder = () => renderHook(useExpoNameRecorder).result.current;

beforeEach(() => jest.clearAllMocks());

test('does not ask for the microphone on mount', () => {
  renderRecorder();
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a refused permission', async () => {
  expect(await renderRecorder().requestPermission()).toBe(false);
});

test('returns the recorded bytes and deletes the file', async () => {
  expect(await renderRecorder().record(1, jest.fn())).toBe('AAAA');
  expect(mockFile.delete).toHaveBeenCalled();
});

test('restores the playback mode when recording fails', async () => {
  mockRecorder.stop.mockRejectedValueOnce(new Error('Recorder was released'));
  await expect(renderRecorder().record(1, jest.fn())).rejects.toThrow('released');
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );
});
