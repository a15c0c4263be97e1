import { useStore } from 'zustand';

import { useSessionStore } from '@/providers/session-provider';
import type { SessionState } from '@/stores/session-store';

export function useSession(): SessionState {
  return useStore(useSessionStore());
}
