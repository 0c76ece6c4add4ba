import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listCatalogueDatesOptions } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { RowPlaceholders } from '@/components/Placeholder';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenHeader } from '@/components/ScreenHeader';
import { findEventsOnDate } from '@/features/library/clusterEvents';
import { AssetClusterForm } from '@/features/library/components/AssetClusterForm';
import { MissingSuggestion } from '@/features/library/components/SuggestionReview';
import { findCluster } from '@/features/library/scan/suggestions';

export function AssetClusterScreen(): ReactNode {
  const { t } = useTranslation();
  const { clusterId } = useLocalSearchParams<{ clusterId: string }>();
  // Read once, because answering removes the cluster while the screen is still closing.
  const [cluster] = useState(() => findCluster(clusterId));
  const catalogueQuery = useScreenQuery({
    ...listCatalogueDatesOptions(),
    enabled: cluster !== undefined,
  });

  return (
    <>
      <ScreenHeader variant="modal" title={t('library.forgottenShow.title')} />
      {cluster ? (
        <QueryBoundary query={catalogueQuery} placeholder={<RowPlaceholders rowCount={3} />}>
          {({ items }) => (
            <AssetClusterForm cluster={cluster} pairedEvents={findEventsOnDate(cluster, items)} />
          )}
        </QueryBoundary>
      ) : (
        <MissingSuggestion />
      )}
    </>
  );
}
