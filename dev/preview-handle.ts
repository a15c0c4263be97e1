import type { ImperativeRouter } from 'expo-router';

import type { Runtime } from '@/providers/runtime';

/** What the browser preview exposes as `window.kula`, for browser tests and the console. */
export interface PreviewHandle extends Runtime {
  router: ImperativeRouter;
}

declare global {
  interface Window {
    kula: PreviewHandle;
  }
}
