export { CatalogueScreen as default } from '@/screens/CatalogueScreen';
