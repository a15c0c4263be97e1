import type { SessionStore } from '@/stores/session-store';

import { createRequiredContext } from './create-required-context';

export const [SessionProvider, useSessionStore] =
  createRequiredContext<SessionStore>('SessionStore');
