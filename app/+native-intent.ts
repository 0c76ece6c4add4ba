export { redirectSystemPath } from '@/features/spotify/redirectSystemPath';
