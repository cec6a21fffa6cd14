export { RoomScreen as default } from '../../../../features/facilities/RoomScreen';
