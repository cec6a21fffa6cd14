export { NewShiftScreen as default } from '../../../../features/shiftPlanner/NewShiftScreen';
