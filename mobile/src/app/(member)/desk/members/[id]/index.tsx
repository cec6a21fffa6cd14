export { MemberDetailScreen as default } from '../../../../../features/deskMembers/MemberDetailScreen';
