export { ChoosePhotosScreen as default } from '@/screens/ChoosePhotosScreen';
