import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getPageItems } from '@/api/queries';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { InlineMessage } from '@/components/InlineMessage';
import { PagedList } from '@/components/PagedList';
import { SectionHeader } from '@/components/SectionHeader';
import { SheetTitle } from '@/components/SheetContent';
import { showToast } from '@/components/toast';
import { useCloseScreen } from '@/components/useCloseScreen';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { OverLimitSection } from '@/features/library/components/OverLimitSection';
import { UploadStatusCards } from '@/features/library/components/UploadStatusCards';
import { useChoosePhotos } from '@/features/library/useChoosePhotos';
import { findShareRestriction } from '@/features/media/itemActions';
import {
  buildGridRows,
  ESTIMATED_GRID_ROW_HEIGHT,
  MediaGridPlaceholder,
  MediaGridRow,
} from '@/features/media/MediaGrid';
import { useGalleryMedia, type GallerySource } from '@/features/media/mediaLists';
import { useMediaActions } from '@/features/media/useMediaActions';
import { useSelection } from '@/features/media/useSelection';
import { createThemedStyles, spacing } from '@/theme';

function SharePicker({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const choosePhotos = useChoosePhotos(eventId);
  const selection = useSelection();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const source: GallerySource = { list: 'gallery', filter: 'private', eventId };
  const query = useGalleryMedia(source);
  const actions = useMediaActions({
    onSuccess: (message) => {
      closeScreen();
      showToast(message);
    },
    onError: setErrorMessage,
  });

  const items = getPageItems(query.data);
  const selectedItems = items.filter((item) => selection.ids.has(item.id));
  const restriction = findShareRestriction(items);

  return (
    <View style={styles.sheet}>
      <PagedList
        isInSheet
        query={query}
        // Pulling down dismisses the sheet.
        onRefresh={undefined}
        // iOS sizes a form sheet's list to the whole sheet, so it runs under the footer.
        bottomInset={Platform.OS === 'ios' ? footerHeight : 0}
        items={buildGridRows(items)}
        getKey={(row) => row.key}
        estimatedItemSize={ESTIMATED_GRID_ROW_HEIGHT}
        renderItem={(row) => (
          <MediaGridRow items={row.items} source={source} selection={selection} />
        )}
        placeholder={
          <View style={styles.placeholder}>
            <MediaGridPlaceholder rowCount={2} />
          </View>
        }
        header={
          <>
            <View style={styles.header}>
              <SheetTitle
                title={t('media.event.shareMedia')}
                message={t('media.shareSheet.message')}
              />
              <Button
                variant="secondary"
                size="small"
                icon="add"
                label={t('media.shareSheet.addFromPhone')}
                onPress={choosePhotos}
              />
              <UploadStatusCards />
            </View>
            <OverLimitSection eventId={eventId} />
            {items.length > 0 && (
              <SectionHeader
                title={t('media.shareSheet.privateItems')}
                action={{
                  label: t('media.gallery.selectGroup'),
                  onPress: () => selection.add(items),
                }}
              />
            )}
          </>
        }
        emptyView={
          <EmptyView
            isCompact
            icon="photos"
            title={t('media.shareSheet.emptyTitle')}
            message={t('media.shareSheet.emptyMessage')}
          />
        }
      />
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        {restriction !== null && <InlineMessage message={restriction} />}
        {errorMessage !== null && <InlineMessage tone="error" message={errorMessage} />}
        <Button
          label={t('media.shareSheet.submit', { count: selectedItems.length })}
          icon="globe"
          isDisabled={selectedItems.length === 0 || restriction !== null}
          isLoading={actions.isPending}
          onPress={() => actions.share(selectedItems)}
        />
      </View>
    </View>
  );
}

export function ShareMediaScreen(): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();

  return (
    <MemberOnly>
      <SharePicker eventId={eventId} />
    </MemberOnly>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: { flex: 1 },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xxl },
  placeholder: { paddingTop: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
}));
