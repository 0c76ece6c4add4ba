import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ScreenHeader';
import { SheetTitle } from '@/components/SheetContent';
import { useCloseScreen } from '@/components/useCloseScreen';
import { formatAssetCount } from '@/features/library/assetText';
import { FloatingAction } from '@/features/library/components/FloatingAction';
import {
  MissingSuggestion,
  SuggestionReview,
} from '@/features/library/components/SuggestionReview';
import {
  acceptSuggestion,
  dismissSuggestion,
  findUnlocatedGroup,
} from '@/features/library/scan/suggestions';
import type { UnlocatedAssetGroup } from '@/features/library/scan/unlocatedAssets';
import { useAssetSelection } from '@/features/library/useAssetSelection';
import { useImportAction } from '@/features/library/useImportAction';
import { formatInstant } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

function UnlocatedGroupReview({
  group: { event, assets },
}: {
  group: UnlocatedAssetGroup;
}): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const selection = useAssetSelection(assets);
  const selectedAssets = assets.filter(({ id }) => selection.selectedIds.has(id));

  const answer = useImportAction(
    async (context, isAccepted: boolean) => {
      if (isAccepted) {
        await acceptSuggestion(context, assets, selection.selectedIds, {
          id: event.eventId,
          title: event.title,
        });
      } else {
        await dismissSuggestion(context, assets);
      }
      closeScreen();
    },
    { hasInlineError: true },
  );

  return (
    <>
      <SuggestionReview
        assets={assets}
        selection={selection}
        dismissAction={{
          label: t('library.suggestions.dismissUnlocated'),
          onPress: () => answer.mutate(false),
        }}
      >
        <SheetTitle
          title={event.title}
          message={joinDetails([
            formatInstant(event.startsAt, 'date', event.timeZone),
            event.venueName,
            event.city,
          ])}
        />
      </SuggestionReview>
      <FloatingAction
        label={t('library.selection.add', { assets: formatAssetCount(selectedAssets) })}
        error={answer.error}
        isDisabled={selectedAssets.length === 0}
        isLoading={answer.isPending}
        onPress={() => answer.mutate(true)}
      />
    </>
  );
}

export function UnlocatedAssetsScreen(): ReactNode {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  // Read once, because answering removes the group while the screen is still closing.
  const [group] = useState(() => findUnlocatedGroup(eventId));

  return (
    <>
      <ScreenHeader variant="modal" title={t('library.suggestions.unlocatedTitle')} />
      {group ? <UnlocatedGroupReview group={group} /> : <MissingSuggestion />}
    </>
  );
}
