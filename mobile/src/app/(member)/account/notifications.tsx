export { PreferencesScreen as default } from '../../../features/notifications/PreferencesScreen';
