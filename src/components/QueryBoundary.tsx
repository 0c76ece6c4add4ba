import type { ReactNode } from 'react';

import { ErrorView } from './ErrorView';

export interface QueryBoundaryProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  placeholder: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, even if a refetch failed; else its error; else `placeholder`. */
export function QueryBoundary<Data>({
  query,
  placeholder,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    return <ErrorView error={query.error} onRetry={() => query.refetch()} />;
  }
  return placeholder;
}
