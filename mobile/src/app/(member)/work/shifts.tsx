export { MyShiftsScreen as default } from '../../../features/work/MyShiftsScreen';
