export { RefundsScreen as default } from '../../../features/deskOrders/RefundsScreen';
