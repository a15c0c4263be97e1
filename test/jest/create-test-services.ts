import type { Services } from '@/services/services';

import { createFakeAudioPlayer } from '../../dev/fakes/fake-audio-player';
import { createFakeSecureStore } from '../../dev/fakes/fake-secure-store';
import { createFakeSpeech } from '../../dev/fakes/fake-speech';
import { nodeCrypto } from '../../dev/fakes/node-crypto';

export function createTestServices() {
  return {
    audioPlayer: createFakeAudioPlayer(),
    clock: { now: () => new Date() },
    crypto: nodeCrypto,
    haptics: { play: jest.fn() },
    secureStore: createFakeSecureStore(),
    speech: createFakeSpeech(),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
