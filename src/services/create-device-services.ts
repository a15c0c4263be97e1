import { createApiClient } from './api/api-client';
import { expoAudioPlayer } from './device/audio-player';
import { expoContentFileStore } from './device/content-file-store';
import { expoCrypto } from './device/crypto';
import { systemDialer } from './device/dialer';
import { expoHaptics } from './device/haptics';
import { expoLocation } from './device/location';
import { expoSecureStore } from './device/secure-store';
import { expoNetwork } from './device/network';
import { expoSpeech } from './device/speech';
import { expoSqliteDriver } from './device/sqlite';
import type { Services } from './services';
import { NativeDatePicker } from './device/date-picker';
import { useExpoNameRecorder } from './device/name-recorder';
import { expoPhotoCamera } from './device/photo-camera';
import { expoTapeCamera } from './device/tape-camera';
import { mlKitTextRecognizer } from './device/text-recognizer';

export function createDeviceServices(apiUrl: string): Services {
  return {
    audioPlayer: expoAudioPlayer,
    clock: { now: () => new Date() },
    createApiClient: (token) => createApiClient({ baseUrl: apiUrl, token }),
    contentFileStore: expoContentFileStore,
    crypto: expoCrypto,
    DatePicker: NativeDatePicker,
    dialer: systemDialer,
    haptics: expoHaptics,
    location: expoLocation,
    network: expoNetwork,
    photoCamera: expoPhotoCamera,
    secureStore: expoSecureStore,
    speech: expoSpeech,
    sqlite: expoSqliteDriver,
    tapeCamera: expoTapeCamera,
    textRecognizer: mlKitTextRecognizer,
    useNameRecorder: useExpoNameRecorder,
  };
}
