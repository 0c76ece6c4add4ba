export { CreateEventScreen as default } from '@/screens/CreateEventScreen';
