export { ForgottenShowScreen as default } from '@/screens/ForgottenShowScreen';
