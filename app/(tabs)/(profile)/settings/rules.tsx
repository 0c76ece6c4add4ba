export { CommunityRulesScreen as default } from '@/screens/CommunityRulesScreen';
