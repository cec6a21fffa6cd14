export { OptionsScreen as default } from '../features/options/OptionsScreen';
