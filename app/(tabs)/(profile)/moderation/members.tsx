export { ModeratedMembersScreen as default } from '@/screens/ModeratedMembersScreen';
