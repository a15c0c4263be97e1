import type { ImperativeRouter } from 'expo-router';

import type { Runtime } from '@/providers/runtime';
import type { Services } from '@/services/services';

/** What the browser preview exposes as `window.kula`, for browser tests and the console. */
export interface PreviewHandle extends Runtime {
  router: ImperativeRouter;
}

declare global {
  interface Window {
    kula: PreviewHandle;
    /** Set by a browser test before the app loads. */
    kulaServiceOverrides?: Partial<Services>;
  }
}
