import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { HeaderButton } from '@/components/HeaderButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { CatalogueSummaryLine } from '@/features/catalogue/CatalogueSummaryLine';
import { CatalogueTimeline } from '@/features/catalogue/CatalogueTimeline';

type EventListParameters = Partial<Record<'title' | 'artistId' | 'isPublic' | 'cityId', string>>;

/** The member's events with one artist or in one city. */
export function CatalogueEventsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { title, artistId, isPublic, cityId } = useLocalSearchParams<EventListParameters>();
  const filters = { artistId, cityId };

  return (
    <>
      <ScreenHeader
        title={title ?? t('catalogue.title')}
        actions={
          isPublic === 'true' && (
            <HeaderButton
              label={t('catalogue.artistPage')}
              onPress={() => router.push(`/artists/${artistId}`)}
            />
          )
        }
      />
      <MemberOnly>
        <CatalogueTimeline
          filters={filters}
          header={<CatalogueSummaryLine filters={filters} />}
          emptyView={<EmptyView icon="ticket" title={t('catalogue.noShowsLeft')} />}
        />
      </MemberOnly>
    </>
  );
}
