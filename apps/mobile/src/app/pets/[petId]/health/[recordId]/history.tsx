export { DoseHistoryScreen as default } from '../../../../../features/health/dose-history-screen';
