import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReferScreen } from '@/components/referral/refer-screen';

export default function ReferRoute(): ReactElement {
  const { assessmentId } = useLocalSearchParams<{ assessmentId: string }>();
  return <ReferScreen assessmentId={assessmentId} />;
}
