export { FindMembersScreen as default } from '../../../features/memberProfiles/FindMembersScreen';
