export { NewClosureScreen as default } from '../../../../../features/schedule/NewClosureScreen';
