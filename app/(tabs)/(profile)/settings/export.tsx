export { DataExportScreen as default } from '@/screens/DataExportScreen';
