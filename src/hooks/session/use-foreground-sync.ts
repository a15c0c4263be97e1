import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useSession } from './use-session';

/** Timers do not run in the background, so a return to the app starts a sync. */
export function useForegroundSync(): void {
  const syncEngine = useSession().session?.syncEngine;
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void syncEngine?.requestSync();
    });
    return () => subscription.remove();
  }, [syncEngine]);
}
