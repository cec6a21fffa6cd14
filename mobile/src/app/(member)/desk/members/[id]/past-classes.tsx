export { MemberPastClassesScreen as default } from '../../../../../features/deskMembers/MemberPastClassesScreen';
