export { MemberOrdersScreen as default } from '../../../../../features/deskOrders/MemberOrdersScreen';
