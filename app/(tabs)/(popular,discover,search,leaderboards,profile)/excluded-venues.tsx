export { ExcludedVenuesScreen as default } from '@/screens/ExcludedVenuesScreen';
