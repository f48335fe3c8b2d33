export { RemindedDosesScreen as default } from '../../features/reminders/reminded-doses-screen';
