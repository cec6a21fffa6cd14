export { WithdrawalScreen as default } from '../../../../features/shop/WithdrawalScreen';
