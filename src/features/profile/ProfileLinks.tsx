import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRow, RowGroup } from '@/components/RowGroup';
import { formatNumber } from '@/utils/text';

interface ProfileLinksProps {
  eventCount: number | undefined;
  mediaCount: number | undefined;
  isModerator: boolean;
}

function formatCount(count: number | undefined): string | undefined {
  return count ? formatNumber(count) : undefined;
}

export function ProfileLinks({
  eventCount,
  mediaCount,
  isModerator,
}: ProfileLinksProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <>
      <RowGroup>
        <GroupRow
          icon="catalogue"
          label={t('profile.links.catalogue')}
          value={formatCount(eventCount)}
          onPress={() => router.push('/catalogue')}
        />
        <GroupRow
          icon="lock"
          label={t('profile.links.gallery')}
          value={formatCount(mediaCount)}
          onPress={() => router.push('/gallery')}
        />
        <GroupRow
          icon="bookmark"
          label={t('profile.links.saved')}
          onPress={() => router.push('/saved')}
        />
        <GroupRow
          icon="chart"
          label={t('profile.links.stats')}
          onPress={() => router.push('/stats')}
        />
      </RowGroup>
      <RowGroup>
        <GroupRow
          icon="ticket"
          label={t('profile.links.proposals')}
          onPress={() => router.push('/proposals')}
        />
        {isModerator && (
          <GroupRow
            icon="shield"
            label={t('profile.links.moderation')}
            onPress={() => router.push('/moderation')}
          />
        )}
      </RowGroup>
    </>
  );
}
