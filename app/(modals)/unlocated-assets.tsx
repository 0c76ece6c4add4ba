export { UnlocatedAssetsScreen as default } from '@/screens/UnlocatedAssetsScreen';
