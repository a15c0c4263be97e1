import type { ApiClient } from './api/api-client';
import type { AudioPlayer } from './device/audio-player';
import type { SqliteDriver } from './database/sqlite-driver';
import type { Crypto } from './device/crypto';
import type { Dialer } from './device/dialer';
import type { Haptics } from './device/haptics';
import type { Location } from './device/location';
import type { Network } from './device/network';
import type { SecureStore } from './device/secure-store';
import type { Speech } from './device/speech';

/** Everything outside the JavaScript runtime. Each entry point builds one and hands it to `App`. */
export interface Services {
  audioPlayer: AudioPlayer;
  clock: { now(): Date };
  /** `token` is null before sign-in. */
  createApiClient(token: string | null): ApiClient;
  crypto: Crypto;
  dialer: Dialer;
  haptics: Haptics;
  location: Location;
  network: Network;
  secureStore: SecureStore;
  speech: Speech;
  sqlite: SqliteDriver;
}
