import { createApiClient } from '@/services/api/api-client';
import type { Services } from '@/services/services';

import { FakeApi } from '../../dev/fake-api/fake-api';
import { createFakeTransport } from '../../dev/fake-api/fake-transport';
import { createFakeAudioPlayer } from '../../dev/fakes/fake-audio-player';
import { findFakeBundledClip } from '../../dev/fakes/fake-bundled-clips';
import { FakeContentFileStore } from '../../dev/fakes/fake-content-file-store';
import { FakeLocation } from '../../dev/fakes/fake-location';
import { createFakeNetwork } from '../../dev/fakes/fake-network';
import { createFakeSecureStore } from '../../dev/fakes/fake-secure-store';
import { createFakeSpeech } from '../../dev/fakes/fake-speech';
import { FakeSqliteDriver } from '../../dev/fakes/fake-sqlite-driver';
import { nodeCrypto } from '../../dev/fakes/node-crypto';
import { fetchStubContentFile } from '../factories/learning-content';
import { buildProgrammeContent } from '../factories/programme';
import { FakeDatePicker } from '../../dev/fakes/fake-date-picker';
import { FakeNameRecorder } from '../../dev/fakes/fake-name-recorder';
import { FakePhotoCamera } from '../../dev/fakes/fake-photo-camera';
import { createFakeTapeCamera, createFakeTextRecognizer } from '../../dev/fakes/fake-tape-camera';

export function createTestServices() {
  const clock = { now: () => new Date() };
  const nameRecorder = new FakeNameRecorder();
  const network = createFakeNetwork();
  const fakeApi = new FakeApi(clock, buildProgrammeContent());
  const transport = createFakeTransport(async (request) => {
    if (!(await network.isConnected())) throw new Error('Network request failed');
    return fakeApi.app.fetch(request);
  });
  const services = {
    audioPlayer: createFakeAudioPlayer(),
    clock,
    createApiClient: (token) =>
      createApiClient({ baseUrl: 'http://api.test', token, adapter: transport.adapter }),
    contentFileStore: new FakeContentFileStore(async (request) => {
      if (!(await network.isConnected())) throw new Error('Network request failed');
      return fetchStubContentFile(request);
    }),
    crypto: nodeCrypto,
    DatePicker: FakeDatePicker,
    dialer: { dial: jest.fn().mockResolvedValue(undefined) },
    findBundledClip: findFakeBundledClip,
    haptics: { play: jest.fn() },
    languageFileStore: new FakeContentFileStore(async ({ url }) => {
      if (!(await network.isConnected())) throw new Error('Network request failed');
      return new Uint8Array(await (await fakeApi.app.request(url)).arrayBuffer());
    }),
    location: new FakeLocation(),
    network,
    photoCamera: new FakePhotoCamera(),
    secureStore: createFakeSecureStore(),
    speech: createFakeSpeech(),
    sqlite: new FakeSqliteDriver(),
    tapeCamera: createFakeTapeCamera(),
    textRecognizer: createFakeTextRecognizer(),
    useNameRecorder: () => nameRecorder,
  } satisfies Services;
  return { ...services, nameRecorder, fakeApi, transport };
}

export type TestServices = ReturnType<typeof createTestServices>;
