export { AddReaderScreen as default } from '../../../../features/readers/AddReaderScreen';
