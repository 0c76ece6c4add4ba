import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaEvent } from '@/api/generated';
import { showActionMenu } from '@/components/actionMenu';
import { Artwork } from '@/components/Artwork';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/toast';
import { undoMatch, undoMatchAndExcludeVenue } from '@/features/library/matchedEvents';
import { useImportAction } from '@/features/library/useImportAction';
import { formatInstant } from '@/utils/dates';

/** A show that uploads were matched to, with the two ways to take the match back. */
export function MatchedEventRow({ event }: { event: MediaEvent }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const undo = useImportAction(async (context) => {
    await undoMatch(context, event.id);
    showToast(t('library.matches.undone'));
  });
  const exclusion = useImportAction(async (context) => {
    await undoMatchAndExcludeVenue(context, event.id);
    showToast(t('library.matches.excluded'));
  });

  function showOptions(): void {
    showActionMenu({
      title: event.title,
      actions: [
        {
          icon: 'undo',
          label: t('library.matches.undo'),
          description: t('library.matches.undoDescription'),
          onPress: () => undo.mutate(),
        },
        {
          icon: 'block',
          label: t('library.matches.exclude'),
          description: t('library.matches.excludeAndUndoDescription'),
          onPress: () => exclusion.mutate(),
        },
      ],
    });
  }

  return (
    <ListRow
      leading={<Artwork seed={event.id} name={event.title} size={48} />}
      overline={formatInstant(event.startsAt, 'date', event.timeZone)}
      title={event.title}
      onPress={() => router.push(`/events/${event.id}`)}
      onLongPress={showOptions}
      action={
        <IconButton
          icon="more"
          color="secondaryText"
          hasBackground={false}
          label={t('library.matches.options', { title: event.title })}
          isDisabled={undo.isPending || exclusion.isPending}
          onPress={showOptions}
        />
      }
    />
  );
}
