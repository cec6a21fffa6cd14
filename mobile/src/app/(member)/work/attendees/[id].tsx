export { AttendeesScreen as default } from '../../../../features/work/AttendeesScreen';
