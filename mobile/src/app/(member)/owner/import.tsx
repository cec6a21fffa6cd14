export { ImportScreen as default } from '../../../features/memberImport/ImportScreen';
