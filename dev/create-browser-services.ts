import { createApiClient } from '@/services/api/api-client';
import { expoAudioPlayer } from '@/services/device/audio-player';
import { expoCrypto } from '@/services/device/crypto';
import { systemDialer } from '@/services/device/dialer';
import { expoLocation } from '@/services/device/location';
import { expoNetwork } from '@/services/device/network';
import { createExpoSpeech } from '@/services/device/speech';
import { expoSqliteDriver } from '@/services/device/sqlite';
import type { Services } from '@/services/services';
import { findBundledClip } from '@/services/voice/find-bundled-clip';

import { BrowserContentFileStore } from './fakes/browser-content-file-store';
import { BrowserDatePicker } from './fakes/browser-date-picker';
import { browserPhotoCamera } from './fakes/browser-photo-camera';
import { FakeNameRecorder } from './fakes/fake-name-recorder';
import {
  createFakeTapeCamera,
  createFakeTextRecognizer,
  type FakeCameraState,
} from './fakes/fake-tape-camera';

/** The real adapter where a browser can run it, and a fake otherwise. */
export function createBrowserServices(apiUrl: string): Services {
  return {
    audioPlayer: expoAudioPlayer,
    clock: { now: () => new Date() },
    createApiClient: (token) => createApiClient({ baseUrl: apiUrl, token }),
    contentFileStore: new BrowserContentFileStore('content'),
    crypto: expoCrypto,
    DatePicker: BrowserDatePicker,
    dialer: systemDialer,
    findBundledClip,
    haptics: { play: () => undefined },
    languageFileStore: new BrowserContentFileStore('languages'),
    location: expoLocation,
    network: expoNetwork,
    photoCamera: browserPhotoCamera,
    secureStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
    speech: createExpoSpeech(),
    sqlite: expoSqliteDriver,
    tapeCamera: createFakeTapeCamera(
      (localStorage.getItem('fakeCameraState') ?? 'working') as FakeCameraState,
    ),
    textRecognizer: createFakeTextRecognizer(),
    useNameRecorder: () => new FakeNameRecorder(true),
  };
}
