import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChildProfileScreen } from '@/components/children/profile/child-profile-screen';

export default function ChildProfileRoute(): ReactElement {
  const { childId } = useLocalSearchParams<{ childId: string }>();
  return <ChildProfileScreen childId={childId} />;
}
