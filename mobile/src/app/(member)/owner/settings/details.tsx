export { GymDetailsScreen as default } from '../../../../features/settings/GymDetailsScreen';
