export { DeskSaleScreen as default } from '../../../../../features/deskOrders/DeskSaleScreen';
