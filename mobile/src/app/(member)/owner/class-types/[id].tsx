export { ClassTypeScreen as default } from '../../../../features/facilities/ClassTypeScreen';
