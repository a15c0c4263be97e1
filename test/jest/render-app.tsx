import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { AppProviders } from '@/providers/app-providers';
import { loadRuntime, type Runtime } from '@/providers/runtime';
import type { WorkerSession } from '@/stores/session-store';
import type { Worker } from '@domain/team';

import { createTestServices, type TestServices } from './create-test-services';
import { buildWorker } from '../factories/programme';

export const TEST_PIN = '2580';

const runtimes: Runtime[] = [];

afterEach(() => {
  for (const { sessionStore, queryClient, voice } of runtimes.splice(0)) {
    void sessionStore.getState().session?.syncEngine.stop();
    voice.stop();
    queryClient.clear();
  }
  jest.useRealTimers();
});

/** Loads the app on `services` without rendering it. A second call is a restart of the app. */
export async function startApp(services: TestServices = createTestServices()) {
  const runtime = await loadRuntime(services);
  runtimes.push(runtime);

  /** Renders the real routes. This turns on Jest's fake timers. */
  function render(initialUrl = '/') {
    const wrapper = ({ children }: { children: ReactNode }) => (
      <AppProviders runtime={runtime}>{children}</AppProviders>
    );
    return renderRouter('./src/app', { initialUrl, wrapper });
  }

  const getSpokenText = () => services.speech.spokenTexts.join(' ');
  return { ...runtime, services, render, getSpokenText };
}

/** Signs in, sets the PIN and waits for the first sync. Seed `database`, then call `render`. */
export async function startSignedInApp({
  services = createTestServices(),
  worker = buildWorker(),
}: { services?: TestServices; worker?: Worker } = {}) {
  const app = await startApp(services);
  await app.sessionStore.getState().signIn(services.fakeApi.issueSignInCode(worker));
  await app.sessionStore.getState().setPin(TEST_PIN);
  const session = app.sessionStore.getState().session as WorkerSession;
  await session.syncEngine.waitUntilIdle();
  return { ...app, ...session };
}
