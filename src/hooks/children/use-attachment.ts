import {
  queryOptions,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';

import { useWorkerSession } from '@/providers/worker-session-provider';
import { createAttachmentUri } from '@/services/children/attachment-uri';
import { loadAttachment } from '@/services/sync/transfer-attachments';
import type { WorkerSession } from '@/stores/session-store';

const CACHE_TIME_MS = 60_000;
/** How long a user's action waits for a download, which then continues in the background. */
const LOAD_TIMEOUT_MS = 3000;

function createAttachmentQuery(
  { worker, database, api }: WorkerSession,
  childId: string,
  path: string,
): UseQueryOptions<string> {
  // The bytes of a path never change, so this key is outside the 'local' family.
  return queryOptions<string>({
    queryKey: ['attachment', worker.id, path],
    queryFn: ({ signal }) => loadAttachment({ database, api, signal }, { childId, path }),
    staleTime: Infinity,
    gcTime: CACHE_TIME_MS,
  });
}

/** Downloads the attachment on first use. Returns null while it is not on this phone. */
export function useAttachmentUri(childId: string, path: string | null): string | null {
  const session = useWorkerSession();
  const { data: base64 } = useQuery({
    ...createAttachmentQuery(session, childId, path ?? ''),
    enabled: path !== null,
  });
  return path !== null && base64 ? createAttachmentUri({ path, base64 }) : null;
}

/** Returns a function that resolves to an attachment's base64, or to null if it is unavailable. */
export function useLoadAttachment(): (childId: string, path: string) => Promise<string | null> {
  const session = useWorkerSession();
  const queryClient = useQueryClient();
  return (childId, path) =>
    Promise.race([
      queryClient.fetchQuery(createAttachmentQuery(session, childId, path)).catch(() => null),
      new Promise<null>((resolve) => setTimeout(() => resolve(null), LOAD_TIMEOUT_MS)),
    ]);
}
