export { UpdateRequiredScreen as default } from '../features/update/UpdateRequiredScreen';
