export { BookForMemberScreen as default } from '../../../../../features/deskMembers/BookForMemberScreen';
