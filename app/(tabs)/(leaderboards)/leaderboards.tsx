export { LeaderboardsScreen as default } from '@/screens/LeaderboardsScreen';
