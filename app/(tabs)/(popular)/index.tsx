export { PopularScreen as default } from '@/screens/PopularScreen';
