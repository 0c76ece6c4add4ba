export { NotificationSettingsScreen as default } from '@/screens/NotificationSettingsScreen';
