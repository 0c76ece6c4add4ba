import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormBoundary } from '@/features/attendance/FormBoundary';
import { ProposalForm } from '@/features/proposals/ProposalForm';
import { useEventToEdit } from '@/features/proposals/useEventToEdit';

function PrivateEventProposal({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const eventQuery = useEventToEdit(eventId);
  const title = t('proposals.form.proposeTitle');

  return (
    <FormBoundary title={title} query={eventQuery}>
      {(event) => <ProposalForm title={title} privateEvent={event} />}
    </FormBoundary>
  );
}

export function CreateEventScreen(): ReactNode {
  const { t } = useTranslation();
  const { privateEventId } = useLocalSearchParams<{ privateEventId?: string }>();

  return privateEventId ? (
    <PrivateEventProposal eventId={privateEventId} />
  ) : (
    <ProposalForm title={t('proposals.form.createTitle')} />
  );
}
