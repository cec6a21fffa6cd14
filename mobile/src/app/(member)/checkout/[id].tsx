export { PaymentScreen as default } from '../../../features/shop/PaymentScreen';
