export { FollowersScreen as default } from '../../../../features/memberProfiles/FollowersScreen';
