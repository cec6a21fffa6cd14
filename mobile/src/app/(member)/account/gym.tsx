export { GymContactScreen as default } from '../../../features/profile/GymContactScreen';
