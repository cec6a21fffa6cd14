export { ClosuresScreen as default } from '../../../../../features/schedule/ClosuresScreen';
