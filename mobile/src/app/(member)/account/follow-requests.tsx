export { FollowRequestsScreen as default } from '../../../features/memberProfiles/FollowRequestsScreen';
