import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listCatalogueDatesOptions } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { RowPlaceholders } from '@/components/Placeholder';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ForgottenShowForm } from '@/features/library/components/ForgottenShowForm';
import { MissingSuggestion } from '@/features/library/components/SuggestionReview';
import { findShowsOnDate } from '@/features/library/forgottenShows';
import { findCluster } from '@/features/library/scan/suggestions';

export function ForgottenShowScreen(): ReactNode {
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
            <ForgottenShowForm cluster={cluster} pairedShows={findShowsOnDate(cluster, items)} />
          )}
        </QueryBoundary>
      ) : (
        <MissingSuggestion />
      )}
    </>
  );
}
