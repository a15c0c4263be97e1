import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { spacing, ToastCard, touchTarget } from '@/design-system';
import { useAutoLock } from '@/hooks/session/use-auto-lock';
import { useForegroundSync } from '@/hooks/session/use-foreground-sync';
import { useSession } from '@/hooks/session/use-session';
import { useVoiceLifecycle } from '@/hooks/voice/use-voice-lifecycle';

import { HomePreloader } from './home-preloader';
import { useStackOptions } from './use-stack-options';

/** Below the header, whose back and speaker buttons stay usable. */
const TOAST_OFFSET = touchTarget.minimum + 2 * spacing.sm;

const TOAST_CONFIG: ToastConfig = {
  notice: ({ text1, props }) => <ToastCard message={text1 ?? ''} icon={props.icon} />,
};

/** A component of its own, since the hook renders again on every navigation. */
function AutoLock(): null {
  useAutoLock();
  return null;
}

/** When the phase changes, the router opens the first route below that its guard allows. */
export function RootLayout(): ReactElement {
  const { phase } = useSession();
  const insets = useSafeAreaInsets();
  const needsCode = phase === 'signedOut' || phase === 'lockedOut';
  useForegroundSync();
  useVoiceLifecycle();
  useEffect(() => hideSplashScreen(), []);

  return (
    <>
      <StatusBar style="auto" />
      <Stack screenOptions={useStackOptions()}>
        <Stack.Protected guard={phase === 'unlocked'}>
          <Stack.Screen name="(worker)" />
        </Stack.Protected>
        <Stack.Protected guard={needsCode}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'needsPin'}>
          <Stack.Screen name="pin-setup" />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'locked'}>
          <Stack.Screen name="unlock" />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'unreadable'}>
          <Stack.Screen name="unreadable" />
        </Stack.Protected>
        <Stack.Protected guard={needsCode || phase === 'locked'}>
          <Stack.Screen name="code" />
        </Stack.Protected>
      </Stack>
      <AutoLock />
      <HomePreloader />
      <Toast config={TOAST_CONFIG} topOffset={insets.top + TOAST_OFFSET} visibilityTime={5000} />
    </>
  );
}
