export { MemberCreditHistoryScreen as default } from '../../../../../features/deskMembers/MemberCreditHistoryScreen';
