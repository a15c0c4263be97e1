import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, Suspense, useEffect } from 'react';

import { App } from './app-root';
import { loadRuntime, type Runtime } from './providers/runtime';
import type { Services } from './services/services';

/** Starts the app on `services`. Each entry point calls this once. */
export function registerApp(services: Services): Promise<Runtime> {
  void preventAutoHideAsync();
  const pendingRuntime = loadRuntime(services);

  function Root(): ReactElement {
    // Android can close the app's window and keep its process, with the session still unlocked.
    useEffect(
      () => () => void pendingRuntime.then(({ sessionStore }) => sessionStore.getState().lock()),
      [],
    );
    return (
      <Suspense>
        <App pendingRuntime={pendingRuntime} />
      </Suspense>
    );
  }

  registerRootComponent(Root);
  return pendingRuntime;
}
