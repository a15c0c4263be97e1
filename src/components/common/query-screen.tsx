import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorScreen } from './error-screen';
import { LoadingScreen } from './loading-screen';
import { NotFoundScreen } from './not-found-screen';

interface QueryScreenProps<Data> {
  /** The heading while `query` is loading or has failed. */
  title: string;
  /** Null data is shown as not found. */
  query: Pick<UseQueryResult<Data | null>, 'data' | 'isError'> & { refetch: () => unknown };
  children: (data: Data) => ReactElement;
}

/** Shows the loading, error and not-found states of a screen that needs `query`. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryScreenProps<Data>): ReactElement {
  if (query.data === null) return <NotFoundScreen />;
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorScreen title={title} onRetry={() => query.refetch()} />;
  return <LoadingScreen title={title} />;
}
