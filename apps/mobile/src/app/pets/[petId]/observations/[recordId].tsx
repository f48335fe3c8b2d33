export { ObservationEditorScreen as default } from '../../../../features/observations/observation-editor-screen';
