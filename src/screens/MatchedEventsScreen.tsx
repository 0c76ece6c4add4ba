import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenList } from '@/components/ScreenList';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { ListIntro } from '@/features/library/components/ListIntro';
import { MatchedEventRow } from '@/features/library/components/MatchedEventRow';
import { useImportPreferences } from '@/stores/importPreferencesStore';

export function MatchedEventsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { matchedEvents } = useImportPreferences();

  return (
    <>
      <ScreenHeader title={t('library.matches.title')} />
      <MemberOnly>
        <ScreenList
          header={matchedEvents.length > 0 && <ListIntro text={t('library.matches.message')} />}
          items={[...matchedEvents].sort((first, second) =>
            second.startsAt.localeCompare(first.startsAt),
          )}
          getKey={(event) => event.id}
          renderItem={(event) => <MatchedEventRow event={event} />}
          estimatedItemSize={64}
          emptyView={
            <EmptyView
              icon="ticket"
              title={t('library.matches.emptyTitle')}
              message={t('library.matches.empty')}
              action={{
                label: t('profile.history.scan'),
                onPress: () => router.dismissTo('/import'),
              }}
            />
          }
        />
      </MemberOnly>
    </>
  );
}
