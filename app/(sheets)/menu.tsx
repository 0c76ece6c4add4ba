export { ActionMenuScreen as default } from '@/screens/ActionMenuScreen';
