import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useSession } from '@/hooks/session/use-session';
import { WorkerSessionProvider } from '@/providers/worker-session-provider';

import { useStackOptions } from './use-stack-options';

export function WorkerLayout(): ReactElement | null {
  const { phase, session } = useSession();
  const screenOptions = useStackOptions();
  if (phase !== 'unlocked' || !session) return null;
  return (
    <WorkerSessionProvider value={session}>
      <Stack screenOptions={screenOptions} />
    </WorkerSessionProvider>
  );
}
