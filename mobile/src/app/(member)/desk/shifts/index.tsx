export { ShiftPlannerScreen as default } from '../../../../features/shiftPlanner/ShiftPlannerScreen';
