export { TreatmentScreen as default } from '../../../../../features/health/page/treatment-screen';
