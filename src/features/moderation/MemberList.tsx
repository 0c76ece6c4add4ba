import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listModeratedMembersInfiniteOptions } from '@/api/generated';
import { getPageItems, usePagedQuery } from '@/api/queries';
import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { SectionHeader } from '@/components/SectionHeader';

import { MemberRow } from './MemberRow';

/** The members whose name contains `nameQuery`, or the suspended ones while it is empty. */
export function MemberList({ nameQuery }: { nameQuery: string }): ReactNode {
  const { t } = useTranslation();
  const membersQuery = usePagedQuery({
    ...listModeratedMembersInfiniteOptions({ query: { q: nameQuery } }),
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });
  const members = getPageItems(membersQuery.data);
  const isSearching = nameQuery !== '';

  return (
    <PagedList
      query={membersQuery}
      items={members}
      getKey={(member) => member.id}
      renderItem={(member) => <MemberRow member={member} />}
      header={
        !isSearching &&
        members.length > 0 && <SectionHeader title={t('moderation.members.suspendedHeading')} />
      }
      emptyView={
        isSearching ? (
          <EmptyView icon="search" title={t('moderation.members.emptySearchTitle')} />
        ) : (
          <EmptyView
            icon="people"
            title={t('moderation.members.emptySuspendedTitle')}
            message={t('moderation.members.emptySuspendedMessage')}
          />
        )
      }
    />
  );
}
