export { EventNoteScreen as default } from '@/screens/EventNoteScreen';
