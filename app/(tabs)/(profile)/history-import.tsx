export { HistoryImportScreen as default } from '@/screens/HistoryImportScreen';
