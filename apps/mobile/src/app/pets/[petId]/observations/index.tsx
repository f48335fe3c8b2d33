export { ObservationTypesScreen as default } from '../../../../features/observations/observation-types-screen';
