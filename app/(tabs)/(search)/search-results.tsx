export { SearchResultsScreen as default } from '@/screens/SearchResultsScreen';
