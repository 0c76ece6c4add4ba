import type { ReactNode } from 'react';

import type { UserResponse } from '@/api/generated';
import { PlaceholderBlock, PlaceholderGroup } from '@/components/Placeholder';
import { QueryBoundary } from '@/components/QueryBoundary';
import { useCurrentUser } from '@/features/auth/useCurrentUser';
import { roundedCorners } from '@/theme';

/** Loads the signed-in member for `children`, with loading and error states. */
export function UserBoundary({
  children,
}: {
  children: (user: UserResponse) => ReactNode;
}): ReactNode {
  const userQuery = useCurrentUser();

  return (
    <QueryBoundary
      query={userQuery}
      placeholder={
        <PlaceholderGroup>
          <PlaceholderBlock height={208} style={roundedCorners.large} />
        </PlaceholderGroup>
      }
    >
      {children}
    </QueryBoundary>
  );
}
