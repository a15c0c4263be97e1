import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReferralScreen } from '@/components/referral/referral-screen';

export default function ReferralRoute(): ReactElement {
  const { referralId } = useLocalSearchParams<{ referralId: string }>();
  return <ReferralScreen referralId={referralId} />;
}
