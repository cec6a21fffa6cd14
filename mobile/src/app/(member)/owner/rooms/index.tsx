export { RoomsScreen as default } from '../../../../features/facilities/RoomsScreen';
