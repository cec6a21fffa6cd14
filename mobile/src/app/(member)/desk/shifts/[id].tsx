export { ShiftScreen as default } from '../../../../features/shiftPlanner/ShiftScreen';
