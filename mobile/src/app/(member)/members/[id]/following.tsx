export { FollowingScreen as default } from '../../../../features/memberProfiles/FollowingScreen';
