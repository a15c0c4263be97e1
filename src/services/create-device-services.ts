import { createApiClient } from './api/api-client';
import { expoAudioPlayer } from './device/audio-player';
import { createExpoFileStore } from './device/content-file-store';
import { expoCrypto } from './device/crypto';
import { systemDialer } from './device/dialer';
import { expoHaptics } from './device/haptics';
import { expoLocation } from './device/location';
import { expoSecureStore } from './device/secure-store';
import { expoNetwork } from './device/network';
import { createExpoSpeech } from './device/speech';
import { expoSqliteDriver } from './device/sqlite';
import type { Services } from './services';
import { NativeDatePicker } from './device/date-picker';
import { useExpoNameRecorder } from './device/name-recorder';
import { expoPhotoCamera } from './device/photo-camera';
import { expoTapeCamera } from './device/tape-camera';
import { mlKitTextRecognizer } from './device/text-recognizer';
import { findBundledClip } from './voice/find-bundled-clip';

export function createDeviceServices(apiUrl: string): Services {
  return {
    audioPlayer: expoAudioPlayer,
    clock: { now: () => new Date() },
    createApiClient: (token) => createApiClient({ baseUrl: apiUrl, token }),
    contentFileStore: createExpoFileStore('content'),
    crypto: expoCrypto,
    DatePicker: NativeDatePicker,
    dialer: systemDialer,
    findBundledClip,
    haptics: expoHaptics,
    languageFileStore: createExpoFileStore('languages'),
    location: expoLocation,
    network: expoNetwork,
    photoCamera: expoPhotoCamera,
    secureStore: expoSecureStore,
    speech: createExpoSpeech(),
    sqlite: expoSqliteDriver,
    tapeCamera: expoTapeCamera,
    textRecognizer: mlKitTextRecognizer,
    useNameRecorder: useExpoNameRecorder,
  };
}
