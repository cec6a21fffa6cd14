export { PublishSlotsScreen as default } from '../../../../features/deskSlots/PublishSlotsScreen';
