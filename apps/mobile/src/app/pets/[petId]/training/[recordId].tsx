export { TrainingEditorScreen as default } from '../../../../features/training/training-editor-screen';
