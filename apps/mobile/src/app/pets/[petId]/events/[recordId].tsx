export { EventEditorScreen as default } from '../../../../features/events/event-editor-screen';
