export { ObservationHistoryScreen as default } from '../../../../../features/observations/observation-history-screen';
