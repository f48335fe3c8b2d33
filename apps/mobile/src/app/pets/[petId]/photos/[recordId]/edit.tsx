export { PhotoEditorScreen as default } from '../../../../../features/photos/photo-editor-screen';
