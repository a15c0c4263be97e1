import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Suspense } from 'react';

import { App } from './app-root';
import { loadRuntime, type Runtime } from './providers/runtime';
import type { Services } from './services/services';

/** Starts the app on `services`. Each entry point calls this once. */
export function registerApp(services: Services): Promise<Runtime> {
  void preventAutoHideAsync();
  const pendingRuntime = loadRuntime(services);
  registerRootComponent(() => (
    <Suspense>
      <App pendingRuntime={pendingRuntime} />
    </Suspense>
  ));
  return pendingRuntime;
}
