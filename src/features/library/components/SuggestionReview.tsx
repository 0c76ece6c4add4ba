import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { ScreenList } from '@/components/ScreenList';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionHeader } from '@/components/SectionHeader';
import { useCloseScreen } from '@/components/useCloseScreen';
import type { AssetSelection } from '@/features/library/useAssetSelection';
import type { LibraryAsset } from '@/services/mediaLibrary';
import { spacing } from '@/theme';

import { AssetGridRow, getGridRowKey, splitIntoGridRows } from './AssetGridRow';
import { FLOATING_ACTION_INSET } from './FloatingAction';

interface SuggestionReviewProps {
  assets: LibraryAsset[];
  selection: AssetSelection;
  dismissAction: { label: string; onPress: () => void };
  /** The question above the grid. */
  children: ReactNode;
}

/** A suggestion's assets in a grid, where the member unticks any that do not belong. */
export function SuggestionReview({
  assets,
  selection,
  dismissAction,
  children,
}: SuggestionReviewProps): ReactNode {
  const { t } = useTranslation();
  const { selectedIds, toggleAsset, selectAssets } = selection;
  const isAllSelected = selectedIds.size === assets.length;

  const header = (
    <>
      <View style={styles.question}>
        {children}
        <Button
          variant="plain"
          size="small"
          icon="closeCircle"
          style={styles.dismiss}
          {...dismissAction}
        />
      </View>
      <View style={styles.gridHeading}>
        <SectionHeader
          title={t('library.selection.selectedCount', { count: selectedIds.size })}
          action={{
            label: t(
              isAllSelected ? 'library.selection.deselectAll' : 'library.selection.selectAll',
            ),
            onPress: () => selectAssets(isAllSelected ? [] : assets),
          }}
        />
      </View>
    </>
  );

  return (
    <ScreenList
      header={header}
      items={splitIntoGridRows(assets)}
      getKey={getGridRowKey}
      renderItem={(row) => (
        <AssetGridRow assets={row} selectedIds={selectedIds} onToggle={toggleAsset} />
      )}
      estimatedItemSize={120}
      bottomInset={FLOATING_ACTION_INSET}
    />
  );
}

/** Suggestions live in memory, so a link or a restart can open one that no longer exists. */
export function MissingSuggestion(): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();

  return (
    <ScreenScrollView>
      <EmptyView
        icon="photos"
        title={t('library.suggestions.goneTitle')}
        message={t('library.suggestions.gone')}
        action={{ label: t('common.close'), onPress: closeScreen }}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  dismiss: { alignSelf: 'flex-start', marginLeft: -spacing.xs, marginVertical: -spacing.sm },
  gridHeading: { paddingBottom: spacing.xs },
});
