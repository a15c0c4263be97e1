import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChildFormScreen } from '@/components/children/form/child-form-screen';

export default function EditChildRoute(): ReactElement {
  const { childId } = useLocalSearchParams<{ childId: string }>();
  return <ChildFormScreen mode="edit" subjectId={childId} />;
}
