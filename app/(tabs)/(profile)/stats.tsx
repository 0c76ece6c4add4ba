export { CatalogueStatsScreen as default } from '@/screens/CatalogueStatsScreen';
