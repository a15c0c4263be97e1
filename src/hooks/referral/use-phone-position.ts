import { useMutation, useQuery } from '@tanstack/react-query';

import { useNotice } from '@/hooks/voice/use-notice';
import { useServices } from '@/providers/services-provider';
import type { Coordinates } from '@domain/centre-selection';

interface PhonePosition {
  /** Null until there is a fix, and without permission. */
  position: Coordinates | null;
  /** Asks for permission if necessary, and says so when there is still no position. */
  locate(): void;
  isLocating: boolean;
}

/** Shows no permission dialog by itself, so that nothing stands between a result and its referral. */
export function usePhonePosition(): PhonePosition {
  const { location } = useServices();
  const { showNotice } = useNotice();
  const query = useQuery({
    queryKey: ['phonePosition'],
    queryFn: () => location.getPosition(),
    // A position from an earlier referral may be from another village.
    gcTime: 0,
  });
  const request = useMutation({
    mutationFn: async () => (await location.requestPermission()) && (await query.refetch()).data,
  });

  return {
    position: query.data ?? null,
    isLocating: request.isPending,
    locate: () =>
      request.mutate(undefined, {
        onSettled(position) {
          if (!position) showNotice('referral.voice.noLocation', 'locationOff');
        },
      }),
  };
}
