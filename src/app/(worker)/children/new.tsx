import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChildFormScreen } from '@/components/children/form/child-form-screen';

export default function AddChildRoute(): ReactElement {
  const { siblingId } = useLocalSearchParams<{ siblingId?: string }>();
  return <ChildFormScreen mode="add" subjectId={siblingId} />;
}
