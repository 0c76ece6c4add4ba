export { MatchedEventsScreen as default } from '@/screens/MatchedEventsScreen';
