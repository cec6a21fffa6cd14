export { MemberProfileScreen as default } from '../../../../features/memberProfiles/MemberProfileScreen';
