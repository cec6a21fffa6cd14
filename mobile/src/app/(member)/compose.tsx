export { ComposerScreen as default } from '../../features/composer/ComposerScreen';
