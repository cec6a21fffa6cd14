export { ManageSessionScreen as default } from '../../../../../features/schedule/ManageSessionScreen';
