import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { CatalogueDate } from '@/api/generated';
import { FormTextField } from '@/components/FormTextField';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { SheetTitle } from '@/components/SheetContent';
import { useCloseScreen } from '@/components/useCloseScreen';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { formatAssetCount } from '@/features/library/assetText';
import { createEventForCluster } from '@/features/library/clusterEvents';
import type { AssetCluster } from '@/features/library/scan/assetClusters';
import { acceptSuggestion, dismissSuggestion } from '@/features/library/scan/suggestions';
import { useAssetSelection } from '@/features/library/useAssetSelection';
import { useImportAction } from '@/features/library/useImportAction';
import { i18n } from '@/i18n';
import { formatInstant } from '@/utils/dates';

import { FloatingAction } from './FloatingAction';
import { SuggestionReview } from './SuggestionReview';

const eventSchema = z.object({
  artistName: z.string().trim().min(1, i18n.t('library.forgottenShow.artistRequired')),
  venueName: z.string().trim(),
});

interface AssetClusterFormProps {
  cluster: AssetCluster;
  /** The member's shows on the cluster's date. */
  pairedEvents: CatalogueDate[];
}

export function AssetClusterForm({ cluster, pairedEvents }: AssetClusterFormProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const selection = useAssetSelection(cluster.assets);
  const [pairedEvent, setPairedEvent] = useState(pairedEvents.at(0));
  const form = useForm({
    resolver: zodResolver(eventSchema),
    defaultValues: { artistName: '', venueName: '' },
  });
  const allowClose = useDiscardGuard(form.formState.isDirty);

  const answer = useImportAction(
    async (context, isShow: boolean) => {
      if (isShow) {
        const event = pairedEvent
          ? { id: pairedEvent.eventId, title: pairedEvent.title }
          : await createEventForCluster(cluster, eventSchema.parse(form.getValues()));
        await acceptSuggestion(context, cluster.assets, selection.selectedIds, event);
      } else {
        await dismissSuggestion(context, cluster.assets);
      }
      form.reset(form.getValues());
      allowClose();
      closeScreen();
    },
    { hasInlineError: true },
  );

  const acceptCluster = (): void => answer.mutate(true);
  const confirmEvent = pairedEvent ? acceptCluster : form.handleSubmit(acceptCluster);

  return (
    <>
      <SuggestionReview
        assets={cluster.assets}
        selection={selection}
        dismissAction={{
          label: t('library.suggestions.dismissCluster'),
          onPress: () => answer.mutate(false),
        }}
      >
        <SheetTitle
          title={t('library.forgottenShow.question', {
            assets: formatAssetCount(cluster.assets),
            date: formatInstant(cluster.date, 'longDate', 'UTC'),
          })}
          message={t('library.forgottenShow.message')}
        />
        {pairedEvents.length > 0 && (
          <RowGroup>
            {[...pairedEvents, undefined].map((show) => (
              <GroupRow
                key={show?.eventId ?? 'other'}
                label={show?.title ?? t('library.forgottenShow.anotherShow')}
                description={show?.venueName ?? undefined}
                value={
                  show?.eventId === pairedEvent?.eventId
                    ? t('library.forgottenShow.selected')
                    : undefined
                }
                accessory={show?.eventId === pairedEvent?.eventId ? 'checkCircle' : 'circle'}
                onPress={() => setPairedEvent(show)}
              />
            ))}
          </RowGroup>
        )}
        {!pairedEvent && (
          <>
            <FormTextField
              control={form.control}
              name="artistName"
              label={t('library.forgottenShow.artist')}
              autoCapitalize="words"
              autoCorrect={false}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('venueName')}
            />
            <FormTextField
              control={form.control}
              name="venueName"
              label={t('library.forgottenShow.venue')}
              autoCapitalize="words"
              autoCorrect={false}
              returnKeyType="done"
            />
          </>
        )}
      </SuggestionReview>
      <FloatingAction
        label={t('library.forgottenShow.confirm')}
        error={answer.error}
        isLoading={answer.isPending}
        onPress={() => void confirmEvent()}
      />
    </>
  );
}
