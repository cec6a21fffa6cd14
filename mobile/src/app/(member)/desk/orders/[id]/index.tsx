export { DeskOrderScreen as default } from '../../../../../features/deskOrders/DeskOrderScreen';
