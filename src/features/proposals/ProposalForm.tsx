import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findLikelyDuplicatesMutation,
  proposeEventMutation,
  type EventCard,
  type EventDetail,
  type EventRequest,
} from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { RequestError } from '@/features/auth/RequestError';
import { useServices } from '@/services';

import { DuplicateWarning } from './DuplicateWarning';
import { EventFields } from './EventFields';
import { buildEventRequest, convertEventToValues, emptyEventValues } from './eventFormValues';
import { useEventForm } from './useEventForm';

interface ProposalFormProps {
  title: string;
  /** The member's private show, which becomes the proposal. */
  privateEvent?: EventDetail;
}

export function ProposalForm({ title, privateEvent }: ProposalFormProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { dialogs } = useServices();
  const { control, handleSubmit, closeForm } = useEventForm(
    privateEvent ? convertEventToValues(privateEvent) : emptyEventValues,
  );
  const proposal = useMutation({ ...proposeEventMutation(), meta: { hasInlineError: true } });
  const duplicateCheck = useMutation({
    ...findLikelyDuplicatesMutation(),
    meta: { hasInlineError: true, isReadOnly: true },
  });
  const duplicates = duplicateCheck.data?.events ?? [];
  const checkedRequest = duplicateCheck.variables?.body;

  function leaveForEvent(event: EventCard): void {
    closeForm();
    // A private show's own page is already underneath.
    if (event.id !== privateEvent?.id) {
      router.push(`/events/${event.id}`);
    }
  }

  function sendProposal(request: EventRequest): void {
    const body = { ...request, privateEventId: privateEvent?.id };
    proposal.mutate({ body }, { onSuccess: leaveForEvent });
  }

  const submit = handleSubmit((values) => {
    const body = buildEventRequest(values);
    proposal.reset();
    duplicateCheck.mutate(
      { body },
      { onSuccess: ({ events }) => events.length === 0 && sendProposal(body) },
    );
  });

  async function openDuplicate(event: EventCard): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('proposals.duplicates.openTitle', { title: event.title }),
      message: t('common.discardChanges.message'),
      confirmLabel: t('proposals.duplicates.openConfirm'),
    });
    if (isConfirmed) {
      leaveForEvent(event);
    }
  }

  // The form outlives an expired session, so that its values are there after signing in again.
  return (
    <>
      <ScreenHeader variant="modal" title={title} />
      <MemberOnly>
        {duplicates.length > 0 && checkedRequest ? (
          <ScreenScrollView key="warning">
            <RequestError error={proposal.error} />
            <DuplicateWarning
              events={duplicates}
              isSending={proposal.isPending}
              onOpenEvent={(event) => void openDuplicate(event)}
              onSendAnyway={() => sendProposal(checkedRequest)}
              onKeepEditing={duplicateCheck.reset}
            />
          </ScreenScrollView>
        ) : (
          <ScreenScrollView key="fields">
            <EventFields control={control} />
            <RequestError error={duplicateCheck.error ?? proposal.error} />
            <Button
              label={t('proposals.form.submit')}
              isLoading={duplicateCheck.isPending || proposal.isPending}
              onPress={() => void submit()}
            />
            <AppText variant="footnote" color="secondaryText" align="center">
              {t('proposals.form.submitHint')}
            </AppText>
          </ScreenScrollView>
        )}
      </MemberOnly>
    </>
  );
}
