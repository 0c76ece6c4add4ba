export { DataCreditsScreen as default } from '@/screens/DataCreditsScreen';
