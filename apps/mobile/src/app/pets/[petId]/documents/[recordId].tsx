export { DocumentEditorScreen as default } from '../../../../features/documents/document-editor-screen';
