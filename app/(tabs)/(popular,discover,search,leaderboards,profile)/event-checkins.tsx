export { EventCheckInsScreen as default } from '@/screens/EventCheckInsScreen';
