import { useRouter } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import type { ArtistSummary, Picture } from '@/api/generated';
import { Artwork } from '@/components/Artwork';
import { ListRow } from '@/components/ListRow';
import { joinDetails } from '@/utils/text';

interface ArtistListRowProps extends Partial<ComponentProps<typeof ListRow>> {
  artist: ArtistSummary & { picture?: Picture | null };
}

/** Opens the artist unless `onPress` is given. The disambiguation precedes `details`. */
export function ArtistListRow({ artist, details, ...rowProps }: ArtistListRowProps): ReactNode {
  const router = useRouter();

  return (
    <ListRow
      leading={
        <Artwork
          image={artist.picture}
          seed={artist.id}
          name={artist.name}
          size={48}
          shape="circle"
        />
      }
      title={artist.name}
      details={joinDetails([artist.disambiguation, details])}
      onPress={() => router.push(`/artists/${artist.id}`)}
      {...rowProps}
    />
  );
}
