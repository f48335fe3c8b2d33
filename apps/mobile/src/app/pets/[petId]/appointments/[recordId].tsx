export { AppointmentEditorScreen as default } from '../../../../features/appointments/appointment-editor-screen';
