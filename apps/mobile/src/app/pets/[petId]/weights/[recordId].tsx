export { WeightEditorScreen as default } from '../../../../features/weights/weight-editor-screen';
