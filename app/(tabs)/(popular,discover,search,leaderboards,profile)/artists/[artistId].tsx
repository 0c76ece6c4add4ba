export { ArtistScreen as default } from '@/screens/ArtistScreen';
