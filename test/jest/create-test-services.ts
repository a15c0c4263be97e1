import type { Services } from '@/services/services';

import { createFakeAudioPlayer } from '../../dev/fakes/fake-audio-player';
import { FakeLocation } from '../../dev/fakes/fake-location';
import { createFakeSecureStore } from '../../dev/fakes/fake-secure-store';
import { createFakeSpeech } from '../../dev/fakes/fake-speech';
import { FakeSqliteDriver } from '../../dev/fakes/fake-sqlite-driver';
import { nodeCrypto } from '../../dev/fakes/node-crypto';

export function createTestServices() {
  return {
    audioPlayer: createFakeAudioPlayer(),
    clock: { now: () => new Date() },
    crypto: nodeCrypto,
    dialer: { dial: jest.fn().mockResolvedValue(undefined) },
    haptics: { play: jest.fn() },
    location: new FakeLocation(),
    secureStore: createFakeSecureStore(),
    speech: createFakeSpeech(),
    sqlite: new FakeSqliteDriver(),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
