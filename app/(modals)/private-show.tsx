export { PrivateEventScreen as default } from '@/screens/PrivateEventScreen';
