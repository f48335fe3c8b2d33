export { ReminderStatusScreen as default } from '../../features/reminders/reminder-status-screen';
