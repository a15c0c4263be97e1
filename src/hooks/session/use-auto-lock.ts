import { millisecondsInMinute } from 'date-fns/constants';
import { type Href, useGlobalSearchParams, usePathname, useRouter, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/providers/services-provider';

import { useSession } from './use-session';

export const AUTO_LOCK_DELAY_MS = 5 * millisecondsInMinute;

/** Locks after five minutes in the background, and reopens the same route after the PIN. */
export function useAutoLock(): void {
  const { clock } = useServices();
  const { phase, lock } = useSession();
  const router = useRouter();
  const isOnHome = usePathname() === '/';
  const href: Href = { pathname: `/${useSegments().join('/')}`, params: useGlobalSearchParams() };
  const resumeHref = useRef<Href | null>(null);

  const lockAndRememberRoute = useEffectEvent(() => {
    if (phase !== 'unlocked') return;
    resumeHref.current = isOnHome ? null : href;
    lock();
  });

  useEffect(() => {
    let backgroundTimeMs: number | null = null;
    const subscription = AppState.addEventListener('change', (appState) => {
      const nowMs = clock.now().getTime();
      if (appState === 'background') backgroundTimeMs = nowMs;
      if (appState !== 'active' || backgroundTimeMs === null) return;
      const elapsedMs = nowMs - backgroundTimeMs;
      backgroundTimeMs = null;
      // A clock that was set back says nothing about how long the app was away.
      if (elapsedMs < 0 || elapsedMs >= AUTO_LOCK_DELAY_MS) lockAndRememberRoute();
    });
    return () => subscription.remove();
  }, [clock]);

  useEffect(() => {
    if (phase === 'locked' || (phase === 'unlocked' && !isOnHome)) return;
    if (phase === 'unlocked' && resumeHref.current) router.push(resumeHref.current);
    resumeHref.current = null;
  }, [phase, isOnHome, router]);
}
