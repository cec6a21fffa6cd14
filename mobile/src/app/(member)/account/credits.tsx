export { CreditHistoryScreen as default } from '../../../features/profile/CreditHistoryScreen';
