export { ViewerScreen as default } from '@/screens/ViewerScreen';
