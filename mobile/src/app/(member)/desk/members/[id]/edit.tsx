export { EditMemberScreen as default } from '../../../../../features/deskMembers/EditMemberScreen';
