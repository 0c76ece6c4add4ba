export { CheckInSuccessScreen as default } from '@/screens/CheckInSuccessScreen';
