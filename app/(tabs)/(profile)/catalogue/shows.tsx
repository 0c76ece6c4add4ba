export { CatalogueEventsScreen as default } from '@/screens/CatalogueEventsScreen';
