import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { RowPlaceholders } from '@/components/Placeholder';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { useCurrentUser } from '@/features/auth/useCurrentUser';

/** Renders `children` for a moderator. The server checks the role on every request as well. */
export function ModeratorOnly({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const userQuery = useCurrentUser();

  if (userQuery.data?.role === 'moderator') {
    return children;
  }
  return (
    <MemberOnly>
      <ScreenScrollView isPadded={false}>
        <QueryBoundary query={userQuery} placeholder={<RowPlaceholders />}>
          {() => (
            <EmptyView
              icon="shield"
              title={t('moderation.forbiddenTitle')}
              message={t('moderation.forbiddenMessage')}
            />
          )}
        </QueryBoundary>
      </ScreenScrollView>
    </MemberOnly>
  );
}
