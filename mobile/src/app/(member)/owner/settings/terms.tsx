export { TermsEditorScreen as default } from '../../../../features/settings/TermsEditorScreen';
