import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LeaveCareScreen } from '@/components/visits/leave-care-screen';

export default function LeaveCareRoute(): ReactElement {
  const { childId } = useLocalSearchParams<{ childId: string }>();
  return <LeaveCareScreen childId={childId} />;
}
