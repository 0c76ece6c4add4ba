import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CatalogueDate } from '@/api/generated';
import { AppIcon } from '@/components/AppIcon';
import { formatAssetCount } from '@/features/library/assetText';
import { findEventsOnDate } from '@/features/library/clusterEvents';
import type { AssetCluster } from '@/features/library/scan/assetClusters';
import type { UnlocatedAssetGroup } from '@/features/library/scan/unlocatedAssets';
import { formatInstant } from '@/utils/dates';

import { AssetGroupCard } from './AssetGroupCard';

const chevron = <AppIcon name="chevronRight" size={16} color="secondaryText" />;

export function UnlocatedGroupCard({
  group: { event, assets },
}: {
  group: UnlocatedAssetGroup;
}): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <AssetGroupCard
      overline={formatInstant(event.startsAt, 'date', event.timeZone)}
      title={event.title}
      details={t('library.suggestions.unlocatedDetails', { assets: formatAssetCount(assets) })}
      assets={assets}
      trailing={chevron}
      onPress={() =>
        router.push({ pathname: '/unlocated-assets', params: { eventId: event.eventId } })
      }
    />
  );
}

interface ClusterCardProps {
  cluster: AssetCluster;
  catalogueDates: CatalogueDate[];
}

export function ClusterCard({ cluster, catalogueDates }: ClusterCardProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const [pairedEvent] = findEventsOnDate(cluster, catalogueDates);

  return (
    <AssetGroupCard
      overline={formatInstant(cluster.date, 'weekday', 'UTC')}
      title={t('library.suggestions.clusterTitle', {
        assets: formatAssetCount(cluster.assets),
        date: formatInstant(cluster.date, 'date', 'UTC'),
      })}
      details={
        pairedEvent
          ? t('library.suggestions.pairedQuestion', { title: pairedEvent.title })
          : t('library.suggestions.whoPlayed')
      }
      assets={cluster.assets}
      trailing={chevron}
      onPress={() =>
        router.push({ pathname: '/forgotten-show', params: { clusterId: cluster.id } })
      }
    />
  );
}
