export { UploadsScreen as default } from '@/screens/UploadsScreen';
