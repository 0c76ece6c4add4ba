import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { getMediaItemOptions, updateMediaItemsMutation } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { EmptyView } from '@/components/EmptyView';
import { InlineMessage } from '@/components/InlineMessage';
import { RowPlaceholders } from '@/components/Placeholder';
import { QueryBoundary } from '@/components/QueryBoundary';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { ScreenList } from '@/components/ScreenList';
import { SearchField } from '@/components/SearchField';
import { SectionHeader } from '@/components/SectionHeader';
import { SheetTitle } from '@/components/SheetContent';
import { showToast } from '@/components/toast';
import { useCloseScreen } from '@/components/useCloseScreen';
import { useSearchText } from '@/components/useSearchText';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { EventRow } from '@/features/events/EventRow';
import { MediaTile } from '@/features/media/MediaTile';
import { useEventChoices } from '@/features/media/useEventChoices';
import { spacing } from '@/theme';
import { playSuccessHaptic } from '@/utils/haptics';

const PREVIEW_SIZE = 64;

function EventChooser({ mediaIds }: { mediaIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const closeScreen = useCloseScreen();
  const search = useSearchText();
  const firstId = mediaIds[0] ?? '';
  const choices = useEventChoices(firstId, search.query);
  const { data: firstItem } = useScreenQuery({
    ...getMediaItemOptions({ path: { media_id: firstId } }),
    meta: { isTransient: true },
  });
  const mutation = useMutation({ ...updateMediaItemsMutation(), meta: { hasInlineError: true } });

  function assignEvent(event: { id: string; title: string } | null): void {
    if (mutation.isPending) {
      return;
    }
    const onSuccess = (): void => {
      playSuccessHaptic();
      closeScreen();
      showToast(t('media.assignSheet.moved', { title: event?.title ?? t('media.unmatched') }));
    };
    mutation.mutate({ body: { ids: mediaIds, eventId: event?.id ?? null } }, { onSuccess });
  }

  const events = choices.data ?? [];
  const isSearching = search.query !== '';
  const emptyReason = isSearching ? 'noResults' : 'noSuggestions';
  return (
    <ScreenList
      isInSheet
      items={events}
      getKey={(event) => event.id}
      renderItem={(event) => <EventRow event={event} onPress={() => assignEvent(event)} />}
      header={
        <>
          <View style={styles.header}>
            <View style={styles.titleRow}>
              <View style={styles.title}>
                <SheetTitle
                  title={t('media.chooseEvent')}
                  message={t('media.assignSheet.message', { count: mediaIds.length })}
                />
              </View>
              <View style={styles.preview}>
                {firstItem && <MediaTile item={firstItem} size={PREVIEW_SIZE} isPrivate />}
              </View>
            </View>
            <SearchField label={t('media.assignSheet.searchLabel')} search={search} />
            {mutation.error && (
              <InlineMessage tone="error" message={getErrorMessage(mutation.error)} />
            )}
          </View>
          {events.length > 0 && (
            <SectionHeader
              title={t(`media.assignSheet.${isSearching ? 'results' : 'suggested'}`)}
            />
          )}
        </>
      }
      emptyView={
        <QueryBoundary query={choices} placeholder={<RowPlaceholders rowCount={4} />}>
          {() => (
            <EmptyView
              isCompact
              icon="ticket"
              title={t(`media.assignSheet.${emptyReason}Title`)}
              message={t(`media.assignSheet.${emptyReason}Message`)}
            />
          )}
        </QueryBoundary>
      }
      footer={
        <View style={styles.footer}>
          <RowGroup>
            <GroupRow
              icon="add"
              label={t('media.assignSheet.addPrivateShow')}
              onPress={() => router.push('/private-show')}
            />
            {Boolean(firstItem?.event) && (
              <GroupRow
                icon="undo"
                label={t('media.assignSheet.removeEvent')}
                accessory={null}
                onPress={() => assignEvent(null)}
              />
            )}
          </RowGroup>
        </View>
      }
    />
  );
}

export function AssignMediaScreen(): ReactNode {
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();

  return (
    <MemberOnly>
      <EventChooser mediaIds={ids.split(',')} />
    </MemberOnly>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xxl },
  titleRow: { flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
  preview: { width: PREVIEW_SIZE },
  footer: { padding: spacing.lg },
});
