export { HealthEditorScreen as default } from '../../../../../features/health/health-editor-screen';
