import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPageItems } from '@/api/queries';
import { SectionHeader } from '@/components/SectionHeader';
import { MediaStrip } from '@/features/media/MediaGrid';
import { fetchNextMediaPage, usePublicMedia } from '@/features/media/mediaLists';

/** Renders nothing for an artist without shared media. */
export function FanPhotos({ artistId }: { artistId: string }): ReactNode {
  const { t } = useTranslation();
  const source = { list: 'artist', id: artistId } as const;
  const mediaQuery = usePublicMedia(source);
  const items = getPageItems(mediaQuery.data);

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('artists.fanPhotos')} />
      <MediaStrip
        items={items}
        source={source}
        onEndReached={() => fetchNextMediaPage(mediaQuery)}
      />
    </>
  );
}
