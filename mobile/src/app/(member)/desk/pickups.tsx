export { PickupsScreen as default } from '../../../features/deskOrders/PickupsScreen';
