export { AssignMediaScreen as default } from '@/screens/AssignMediaScreen';
