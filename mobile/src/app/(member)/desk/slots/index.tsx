export { SlotsScreen as default } from '../../../../features/deskSlots/SlotsScreen';
