export { MemberSearchScreen as default } from '../../../../features/deskMembers/MemberSearchScreen';
