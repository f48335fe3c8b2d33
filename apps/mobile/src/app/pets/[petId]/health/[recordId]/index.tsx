export { HealthEditorScreen as default } from '../../../../../features/health/editor/health-editor-screen';
