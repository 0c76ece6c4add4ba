export { ProposalsScreen as default } from '@/screens/ProposalsScreen';
