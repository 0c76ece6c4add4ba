import type { ReactNode } from 'react';

import { CenteredScreen } from './CenteredScreen';
import { DetailHeroPlaceholder } from './DetailHero';
import { ErrorView } from './ErrorView';
import { RowPlaceholders } from './Placeholder';
import type { QueryBoundaryProps } from './QueryBoundary';
import { ScreenHeader } from './ScreenHeader';

/** A `QueryBoundary` for a whole screen that starts with a `DetailHero`. */
export function DetailBoundary<Data>({
  query,
  children,
}: Omit<QueryBoundaryProps<Data>, 'placeholder'>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <>
      <ScreenHeader variant="overlay" />
      {query.error ? (
        <CenteredScreen>
          <ErrorView error={query.error} onRetry={() => query.refetch()} />
        </CenteredScreen>
      ) : (
        <>
          <DetailHeroPlaceholder />
          <RowPlaceholders rowCount={3} />
        </>
      )}
    </>
  );
}
