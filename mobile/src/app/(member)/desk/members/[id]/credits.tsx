export { AdjustCreditsScreen as default } from '../../../../../features/deskMembers/AdjustCreditsScreen';
