import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listMyProposalsInfiniteOptions, type EventStatus, type Proposal } from '@/api/generated';
import { getPageItems, usePagedQuery } from '@/api/queries';
import { EmptyView } from '@/components/EmptyView';
import { InlineMessage } from '@/components/InlineMessage';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { EventArtwork } from '@/features/events/EventArtwork';
import { formatVenue } from '@/features/events/eventText';
import { spacing, type ColorName } from '@/theme';
import { formatInstant } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const STATUS_COLORS: Record<EventStatus, ColorName> = {
  pending: 'award',
  published: 'success',
  merged: 'primary',
  cancelled: 'error',
  rejected: 'error',
  private: 'secondaryText',
};

function ProposalRow({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <View>
      <ListRow
        leading={<EventArtwork event={proposal} size={60} />}
        overline={t(`proposals.status.${proposal.status}`)}
        overlineColor={STATUS_COLORS[proposal.status]}
        title={proposal.title}
        details={joinDetails([
          formatInstant(proposal.startsAt, 'date', proposal.timeZone),
          formatVenue(proposal.venue),
        ])}
        onPress={() => router.push(`/events/${proposal.id}`)}
      />
      {proposal.rejectionReason !== null && (
        <InlineMessage
          icon="shield"
          title={t('proposals.rejectionTitle')}
          message={proposal.rejectionReason}
          style={styles.reason}
        />
      )}
    </View>
  );
}

export function ProposalList({ onAddEvent }: { onAddEvent: () => void }): ReactNode {
  const { t } = useTranslation();
  const proposalsQuery = usePagedQuery(listMyProposalsInfiniteOptions());

  return (
    <PagedList
      query={proposalsQuery}
      items={getPageItems(proposalsQuery.data)}
      getKey={(proposal) => proposal.id}
      renderItem={(proposal) => <ProposalRow proposal={proposal} />}
      emptyView={
        <EmptyView
          icon="ticket"
          title={t('proposals.emptyTitle')}
          message={t('proposals.emptyMessage')}
          action={{ label: t('proposals.add'), onPress: onAddEvent }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  reason: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
