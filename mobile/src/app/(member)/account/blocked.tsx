export { BlockedMembersScreen as default } from '../../../features/memberProfiles/BlockedMembersScreen';
