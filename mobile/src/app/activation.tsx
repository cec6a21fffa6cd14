export { ActivationScreen as default } from '../features/activation/ActivationScreen';
