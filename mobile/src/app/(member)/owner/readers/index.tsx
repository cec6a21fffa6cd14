export { ReadersScreen as default } from '../../../../features/readers/ReadersScreen';
