export { DeclineWithdrawalScreen as default } from '../../../../../features/deskOrders/DeclineWithdrawalScreen';
