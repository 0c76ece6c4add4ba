import { useIsFocused, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listFollowedArtistsOptions, type FollowedArtist } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { Artwork } from '@/components/Artwork';
import { QueryBoundary } from '@/components/QueryBoundary';
import { SectionHeader } from '@/components/SectionHeader';
import { Touchable } from '@/components/Touchable';
import {
  AVATAR_SIZE,
  AvatarStrip,
  AvatarStripPlaceholder,
  AvatarTile,
} from '@/features/artists/AvatarStrip';

import { FollowPrompt } from './FollowPrompt';

function ArtistTile({ artist }: { artist: FollowedArtist }): ReactNode {
  const router = useRouter();
  const { id, name, picture } = artist;

  return (
    <Touchable aria-label={name} onPress={() => router.push(`/artists/${id}`)}>
      <AvatarTile
        name={name}
        avatar={<Artwork image={picture} seed={id} name={name} size={AVATAR_SIZE} shape="circle" />}
      />
    </Touchable>
  );
}

export function FollowedArtistsSection(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const artistsQuery = useScreenQuery(listFollowedArtistsOptions());
  const isFocused = useIsFocused();
  const isEmpty = artistsQuery.data?.items.length === 0;

  // The prompt outlasts the first follow until the screen is left, so that more can follow.
  const [isPromptPinned, setIsPromptPinned] = useState(false);
  const shouldPinPrompt = isFocused && (isPromptPinned || (isEmpty && !artistsQuery.isFetching));
  if (shouldPinPrompt !== isPromptPinned) {
    setIsPromptPinned(shouldPinPrompt);
  }

  if (isEmpty || isPromptPinned) {
    return <FollowPrompt />;
  }
  return (
    <>
      <SectionHeader
        title={t('saved.artists.title')}
        action={{
          label: t('common.seeAll'),
          accessibilityLabel: t('saved.artists.seeAll'),
          onPress: () => router.push('/followed-artists'),
        }}
      />
      <QueryBoundary query={artistsQuery} placeholder={<AvatarStripPlaceholder />}>
        {({ items: artists }) => (
          <AvatarStrip>
            {artists.map((artist) => (
              <ArtistTile key={artist.id} artist={artist} />
            ))}
          </AvatarStrip>
        )}
      </QueryBoundary>
    </>
  );
}
