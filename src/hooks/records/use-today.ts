import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useWorkerSession } from '@/providers/worker-session-provider';
import type { CalendarDate } from '@domain/calendar-date';

/** Polling also catches a change of the phone's clock or time zone, which fires no event. */
const POLL_INTERVAL_MS = 60_000;

/** Returns the corrected date, which follows midnight, a return to the app and a correction. */
export function useToday(): CalendarDate {
  const { database } = useWorkerSession();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, POLL_INTERVAL_MS);
      const appStateSubscription = AppState.addEventListener('change', onChange);
      const unsubscribe = database.subscribe(onChange);
      return () => {
        clearInterval(timer);
        appStateSubscription.remove();
        unsubscribe();
      };
    },
    [database],
  );
  return useSyncExternalStore(subscribe, database.clock.getToday);
}
