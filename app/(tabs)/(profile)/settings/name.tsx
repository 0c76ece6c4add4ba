export { DisplayNameScreen as default } from '@/screens/DisplayNameScreen';
