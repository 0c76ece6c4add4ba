import type { ReactNode } from 'react';

import { PlaceholderBlock, PlaceholderGroup } from '@/components/Placeholder';
import { QueryBoundary, type QueryBoundaryProps } from '@/components/QueryBoundary';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { MemberOnly } from '@/features/auth/MemberOnly';

interface FormBoundaryProps<Data> extends Omit<QueryBoundaryProps<Data>, 'placeholder'> {
  title: string;
}

/** A `QueryBoundary` for a modal whose form renders its own header once its values have loaded. */
export function FormBoundary<Data>({ title, query, children }: FormBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <>
      <ScreenHeader variant="modal" title={title} />
      <MemberOnly>
        <ScreenScrollView>
          <QueryBoundary
            query={query}
            placeholder={
              <PlaceholderGroup>
                <PlaceholderBlock height={200} />
              </PlaceholderGroup>
            }
          >
            {children}
          </QueryBoundary>
        </ScreenScrollView>
      </MemberOnly>
    </>
  );
}
