import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorScreen } from '../common/error-screen';

export function RouteErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <ErrorScreen onRetry={retry} />;
}
