export { BlockedMembersScreen as default } from '@/screens/BlockedMembersScreen';
