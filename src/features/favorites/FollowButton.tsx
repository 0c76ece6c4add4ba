import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { followArtist, unfollowArtist, type ArtistSummary } from '@/api/generated';
import { Button } from '@/components/Button';

import { useOptimisticToggle } from './useOptimisticToggle';

interface FollowButtonProps {
  artist: Pick<ArtistSummary, 'id' | 'name'>;
  isFollowed: boolean;
}

export function FollowButton({
  artist,
  isFollowed: isFollowedOnServer,
}: FollowButtonProps): ReactNode {
  const { t } = useTranslation();
  const request = { path: { artist_id: artist.id } };
  const [isFollowed, toggleFollow] = useOptimisticToggle({
    key: `follow:${artist.id}`,
    serverValue: isFollowedOnServer,
    sendValue: (shouldFollow) => (shouldFollow ? followArtist(request) : unfollowArtist(request)),
  });

  return (
    <Button
      size="small"
      variant={isFollowed ? 'primary' : 'secondary'}
      icon={isFollowed ? 'heart' : 'heartOutline'}
      label={t(isFollowed ? 'favorites.following' : 'favorites.follow')}
      accessibilityLabel={t(isFollowed ? 'favorites.unfollowArtist' : 'favorites.followArtist', {
        name: artist.name,
      })}
      onPress={toggleFollow}
    />
  );
}
