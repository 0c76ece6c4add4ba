export { MissedEventsScreen as default } from '@/screens/MissedEventsScreen';
