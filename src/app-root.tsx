import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { type ReactElement, use } from 'react';

import { fontAssets } from './design-system';
import { AppProviders } from './providers/app-providers';
import type { Runtime } from './providers/runtime';

const routes = require.context('./app');

/** The splash screen stays until the router mounts, which is after the runtime and fonts load. */
export function App({ pendingRuntime }: { pendingRuntime: Promise<Runtime> }): ReactElement | null {
  const runtime = use(pendingRuntime);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
