export { PointsRulesScreen as default } from '@/screens/PointsRulesScreen';
