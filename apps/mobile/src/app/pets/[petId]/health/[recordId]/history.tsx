export { DoseHistoryScreen as default } from '../../../../../features/health/page/dose-history-screen';
