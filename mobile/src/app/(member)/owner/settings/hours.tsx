export { OpeningHoursScreen as default } from '../../../../features/settings/OpeningHoursScreen';
