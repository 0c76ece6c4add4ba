export { CatalogueShowsScreen as default } from '@/screens/CatalogueShowsScreen';
