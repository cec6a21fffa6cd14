export { NewMemberScreen as default } from '../../../../features/deskMembers/NewMemberScreen';
