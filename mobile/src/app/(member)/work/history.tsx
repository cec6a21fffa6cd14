export { ShiftHistoryScreen as default } from '../../../features/work/ShiftHistoryScreen';
