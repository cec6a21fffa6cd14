export { TimetableEditorScreen as default } from '../../../../features/schedule/TimetableEditorScreen';
