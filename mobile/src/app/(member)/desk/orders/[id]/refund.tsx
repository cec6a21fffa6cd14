export { RefundScreen as default } from '../../../../../features/deskOrders/RefundScreen';
