export { ClassTypesScreen as default } from '../../../../features/facilities/ClassTypesScreen';
