import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useNotice } from '@/hooks/voice/use-notice';

import { CodeScreen } from './code-screen';

/** The sign-in after a 401. The app stays unlocked and the records stay in place. */
export function RenewSessionScreen(): ReactElement {
  const router = useRouter();
  const { showNotice } = useNotice();

  function returnHome(): void {
    showNotice('signIn.voice.signedIn', 'success');
    router.dismissTo('/');
  }

  return <CodeScreen onSignedIn={returnHome} />;
}
