import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listCatalogueDatesOptions } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { ScreenList } from '@/components/ScreenList';
import { findEventsOnDate } from '@/features/library/clusterEvents';
import { useLibraryPermission } from '@/features/library/libraryPermission';
import { repeatScan, useScanStore } from '@/features/library/scan/scanSession';
import { useChoosePhotos } from '@/features/library/useChoosePhotos';
import { useImportAction } from '@/features/library/useImportAction';
import { spacing } from '@/theme';

import { ImportHero } from './ImportHero';
import { MatchedEventsLink } from './MatchedEventsLink';
import { PermissionNotice } from './PermissionNotice';
import { ClusterCard, UnlocatedGroupCard } from './SuggestionCards';
import { UploadStatusCards } from './UploadStatusCards';

interface ResultRow {
  key: string;
  element: ReactElement;
}

function ScanSummary(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { permission } = useLibraryPermission();
  const { acceptedMatches, totalCount, hasPositions } = useScanStore();
  const choosePhotos = useChoosePhotos();
  const rescan = useImportAction(repeatScan);

  return (
    <View style={styles.header}>
      <PermissionNotice />
      {permission?.canReadPositions && !hasPositions && totalCount > 0 && (
        <InlineMessage
          icon="pin"
          title={t('library.permission.noPositionsTitle')}
          message={t('library.permission.noPositions')}
        />
      )}
      {acceptedMatches.length > 0 ? (
        <ImportHero
          title={t('library.finished.title', { count: acceptedMatches.length })}
          message={t('library.finished.message')}
          assets={acceptedMatches.flatMap(({ assets }) => assets.slice(0, 1))}
        >
          <Button
            label={t('library.finished.openCatalogue')}
            onPress={() => router.push('/catalogue')}
          />
        </ImportHero>
      ) : (
        <ImportHero
          title={t('library.finished.emptyTitle')}
          message={t('library.finished.emptyMessage', { count: totalCount })}
        >
          <Button
            variant="secondary"
            icon="photos"
            label={t('library.choosePhotos')}
            onPress={choosePhotos}
          />
          <Button
            variant="plain"
            size="small"
            label={t('library.finished.scanAgain')}
            onPress={rescan.mutate}
          />
        </ImportHero>
      )}
      <UploadStatusCards />
      {acceptedMatches.length > 0 && <MatchedEventsLink />}
    </View>
  );
}

function buildSection(title: string, message: string, rows: ResultRow[]): ResultRow[] {
  const heading = (
    <View style={styles.sectionHeading}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText variant="detail" color="secondaryText">
        {message}
      </AppText>
    </View>
  );
  return rows.length > 0 ? [{ key: title, element: heading }, ...rows] : [];
}

/** The end of a scan: what was added, then "More from that night" and "Forgotten shows". */
export function ScanResults(): ReactNode {
  const { t } = useTranslation();
  const unlocatedGroups = useScanStore((state) => state.unlocatedGroups);
  const clusters = useScanStore((state) => state.clusters);
  const catalogueQuery = useScreenQuery({
    ...listCatalogueDatesOptions(),
    enabled: clusters.length > 0,
  });
  const catalogueDates = catalogueQuery.data?.items ?? [];

  // A cluster on the date of a show in the Catalogue is almost certainly that show.
  const pairedClusters = new Set(
    clusters.filter((cluster) => findEventsOnDate(cluster, catalogueDates).length > 0),
  );
  const sortedClusters = [
    ...pairedClusters,
    ...clusters.filter((cluster) => !pairedClusters.has(cluster)),
  ];

  const rows = [
    ...buildSection(
      t('library.suggestions.unlocatedTitle'),
      t('library.suggestions.unlocatedMessage'),
      unlocatedGroups.map((group) => ({
        key: group.event.eventId,
        element: <UnlocatedGroupCard group={group} />,
      })),
    ),
    ...buildSection(
      t('library.suggestions.clustersTitle'),
      t('library.suggestions.clustersMessage'),
      sortedClusters.map((cluster) => ({
        key: cluster.id,
        element: <ClusterCard cluster={cluster} catalogueDates={catalogueDates} />,
      })),
    ),
  ];

  return (
    <ScreenList
      header={<ScanSummary />}
      items={rows}
      getKey={({ key }) => key}
      renderItem={({ element }) => element}
      estimatedItemSize={184}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  sectionHeading: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
});
