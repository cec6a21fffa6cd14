export { FreezeScreen as default } from '../../../../../features/deskMembers/FreezeScreen';
