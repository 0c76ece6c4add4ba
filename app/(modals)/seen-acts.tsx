export { SeenActsScreen as default } from '@/screens/SeenActsScreen';
