import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/providers/services-provider';
import { useWorkerSession } from '@/providers/worker-session-provider';
import type { TeamApi } from '@/services/api/team-api';
import { refreshTeamCopy } from '@/services/team/team-copy';
import { classifyTeamError } from '@/services/team/team-error';

import { useNotice } from '../voice/use-notice';

/**
 * A supervisor's action that needs the server. A failure is shown and spoken; a success resolves
 * once the stored copy of the team has had a chance to include it.
 */
export function useTeamAction<Input = void, Result = unknown>(
  sendRequest: (api: TeamApi, input: Input) => Promise<Result>,
  { changesTeam = true } = {},
): UseMutationResult<Result, Error, Input> {
  const { database, api } = useWorkerSession();
  const { haptics } = useServices();
  const { showNotice } = useNotice();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    async onSuccess() {
      // The action itself has succeeded, so a failed refresh only leaves the older copy.
      if (changesTeam) await refreshTeamCopy(database, api).catch(() => null);
      haptics.play('success');
    },
    onError(error) {
      const errorKind = classifyTeamError(error);
      haptics.play('error');
      showNotice(`team.voice.errors.${errorKind}`, errorKind === 'offline' ? 'offline' : 'error');
    },
  });
}
