import type { ReactElement } from 'react';

import { Landmark } from '@/design-system';
import { useContent } from '@/hooks/records/use-content';

/** The emblem of a village, which differs from those of the team's other villages. */
export function VillageLandmark({
  villageId,
  size,
}: {
  villageId: string;
  size: number;
}): ReactElement {
  const villages = useContent().data?.villages ?? [];
  return <Landmark seed={villageId} peerSeeds={villages.map(({ id }) => id)} size={size} />;
}
