export { ModerationScreen as default } from '@/screens/ModerationScreen';
