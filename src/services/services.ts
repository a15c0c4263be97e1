import type { ComponentType } from 'react';

import type { DatePickerProps } from './device/date-picker';
import type { NameRecorder } from './device/name-recorder';
import type { PhotoCamera } from './device/photo-camera';
import type { ApiClient } from './api/api-client';
import type { AudioPlayer } from './device/audio-player';
import type { SqliteDriver } from './database/sqlite-driver';
import type { ContentFileStore } from './device/content-file-store';
import type { Crypto } from './device/crypto';
import type { Dialer } from './device/dialer';
import type { Haptics } from './device/haptics';
import type { Location } from './device/location';
import type { Network } from './device/network';
import type { SecureStore } from './device/secure-store';
import type { Speech } from './device/speech';
import type { TapeCamera } from './device/tape-camera';
import type { TextRecognizer } from './device/text-recognizer';
import type { ClipFinder } from './voice/play-prompt';

/** Everything outside the JavaScript runtime. Each entry point builds one and hands it to `App`. */
export interface Services {
  audioPlayer: AudioPlayer;
  clock: { now(): Date };
  /** `token` is null before sign-in. */
  createApiClient(token: string | null): ApiClient;
  contentFileStore: ContentFileStore;
  crypto: Crypto;
  DatePicker: ComponentType<DatePickerProps>;
  dialer: Dialer;
  findBundledClip: ClipFinder;
  haptics: Haptics;
  languageFileStore: ContentFileStore;
  location: Location;
  network: Network;
  photoCamera: PhotoCamera;
  secureStore: SecureStore;
  speech: Speech;
  sqlite: SqliteDriver;
  tapeCamera: TapeCamera;
  textRecognizer: TextRecognizer;
  useNameRecorder(): NameRecorder;
}
