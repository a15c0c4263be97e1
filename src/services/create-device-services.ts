import { expoAudioPlayer } from './device/audio-player';
import { expoCrypto } from './device/crypto';
import { expoHaptics } from './device/haptics';
import { expoSecureStore } from './device/secure-store';
import { expoSpeech } from './device/speech';
import { expoSqliteDriver } from './device/sqlite';
import type { Services } from './services';

export function createDeviceServices(apiUrl: string): Services {
  return {
    audioPlayer: expoAudioPlayer,
    clock: { now: () => new Date() },
    crypto: expoCrypto,
    haptics: expoHaptics,
    secureStore: expoSecureStore,
    speech: expoSpeech,
    sqlite: expoSqliteDriver,
  };
}
