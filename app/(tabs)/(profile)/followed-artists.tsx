export { FollowedArtistsScreen as default } from '@/screens/FollowedArtistsScreen';
