export { WalkInScreen as default } from '../../../../features/work/WalkInScreen';
