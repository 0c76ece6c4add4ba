import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getGalleryCountsOptions } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useCurrentUser } from '@/features/auth/useCurrentUser';
import { useCatalogueSummary } from '@/features/catalogue/useCatalogueSummary';
import { CheckInQueueNotices } from '@/features/checkins/CheckInQueueNotices';
import { InboxButton } from '@/features/notifications/InboxButton';
import { GuestProfile } from '@/features/profile/GuestProfile';
import { HistorySourceRows } from '@/features/profile/HistorySourceRows';
import { ProfileLinks } from '@/features/profile/ProfileLinks';
import { ProfileSummary, ProfileSummaryPlaceholder } from '@/features/profile/ProfileSummary';
import { SettingsButton } from '@/features/profile/SettingsButton';
import { AnniversaryCards } from '@/features/stats/AnniversaryCards';
import { useSession } from '@/stores/sessionStore';

function MemberProfile(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const queryClient = useQueryClient();
  const userQuery = useCurrentUser();
  const catalogue = useCatalogueSummary();
  const { data: galleryCounts } = useScreenQuery(getGalleryCountsOptions());

  return (
    <>
      <ScreenHeader
        variant="compact"
        actions={
          <>
            <InboxButton />
            <SettingsButton />
          </>
        }
      />
      <ScreenScrollView onRefresh={() => queryClient.invalidateQueries()}>
        <QueryBoundary query={userQuery} placeholder={<ProfileSummaryPlaceholder />}>
          {(user) => <ProfileSummary user={user} catalogue={catalogue} />}
        </QueryBoundary>
        <CheckInQueueNotices />
        <AnniversaryCards />
        {catalogue?.eventCount === 0 && (
          <HistorySourceRows
            title={t('profile.history.title')}
            onOpen={(path) => router.push(path)}
          />
        )}
        <ProfileLinks
          eventCount={catalogue?.eventCount}
          mediaCount={galleryCounts?.all}
          isModerator={userQuery.data?.role === 'moderator'}
        />
      </ScreenScrollView>
    </>
  );
}

export function ProfileScreen(): ReactNode {
  return useSession() ? <MemberProfile /> : <GuestProfile />;
}
