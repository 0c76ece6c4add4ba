export { ShareMediaScreen as default } from '@/screens/ShareMediaScreen';
