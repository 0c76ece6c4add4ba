export { AssetClusterScreen as default } from '@/screens/AssetClusterScreen';
