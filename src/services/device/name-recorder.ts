import {
  AudioQuality,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { File } from 'expo-file-system';

export interface NameRecorder {
  /** Asks for the microphone. Resolves to false when the user refuses. */
  requestPermission(): Promise<boolean>;
  /** Records for `durationMs` and resolves to the base64 of an ADTS stream. Leaves no file behind. */
  record(durationMs: number, onStart: () => void): Promise<string>;
}

/** 2 kB a second. ADTS has no container, whose fixed overhead would use much of the size limit. */
const RECORDING_OPTIONS: RecordingOptions = {
  extension: '.aac',
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 16_000,
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MEDIUM },
  web: {},
};

/** A hook, because expo-audio ties the lifetime of a recorder to a component. */
export function useExpoNameRecorder(): NameRecorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  return {
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
    async record(durationMs, onStart) {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      let file: File | undefined;
      try {
        await recorder.prepareToRecordAsync();
        if (recorder.uri === null) throw new Error('The prepared recorder has no uri');
        file = new File(recorder.uri);
        recorder.record();
        onStart();
        await new Promise((resolve) => setTimeout(resolve, durationMs));
        await recorder.stop();
        return await file.base64();
      } finally {
        if (file?.exists) file.delete();
        // iOS routes playback to the earpiece while recording is allowed.
        await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
      }
    },
  };
}
