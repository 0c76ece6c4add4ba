import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  listModeratedCheckinsInfiniteOptions,
  revokeCheckin,
  type ModeratedCheckIn,
} from '@/api/generated';
import { getPageItems, usePagedQuery } from '@/api/queries';
import { Artwork } from '@/components/Artwork';
import { EmptyView } from '@/components/EmptyView';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';

import { ReasonPrompt } from './ReasonPrompt';

interface CheckInRowProps {
  eventId: string;
  checkIn: ModeratedCheckIn;
}

function CheckInRow({ eventId, checkIn }: CheckInRowProps): ReactNode {
  const { t } = useTranslation();
  const { id: memberId, displayName: name } = checkIn.member;
  const path = { event_id: eventId, user_id: memberId };

  return (
    <ListRow
      leading={<Artwork seed={memberId} name={name} size={44} shape="circle" />}
      overline={t(`moderation.checkins.methods.${checkIn.method}`)}
      title={name}
      details={t('moderation.checkins.distance', { distance: checkIn.distanceM })}
      action={
        <ReasonPrompt
          label={t('moderation.checkins.revoke')}
          accessibilityLabel={t('moderation.checkins.revokeLabel', { name })}
          title={t('moderation.checkins.revokeTitle', { name })}
          message={t('moderation.checkins.revokeMessage')}
          confirmLabel={t('moderation.checkins.revokeConfirm')}
          successMessage={t('moderation.checkins.revoked')}
          sendRequest={(body) => revokeCheckin({ path, body, throwOnError: true })}
        />
      }
    />
  );
}

export function CheckInList({
  eventId,
  nameQuery,
}: {
  eventId: string;
  nameQuery: string;
}): ReactNode {
  const { t } = useTranslation();
  const checkInsQuery = usePagedQuery({
    ...listModeratedCheckinsInfiniteOptions({
      path: { event_id: eventId },
      query: { q: nameQuery },
    }),
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });
  const emptyTitle = t(
    nameQuery === '' ? 'moderation.checkins.emptyTitle' : 'moderation.members.emptySearchTitle',
  );

  return (
    <PagedList
      query={checkInsQuery}
      items={getPageItems(checkInsQuery.data)}
      getKey={(checkIn) => checkIn.member.id}
      renderItem={(checkIn) => <CheckInRow eventId={eventId} checkIn={checkIn} />}
      emptyView={<EmptyView icon="people" title={emptyTitle} />}
    />
  );
}
