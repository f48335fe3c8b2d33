export { VaccinationsScreen as default } from '../../../features/vaccinations/vaccinations-screen';
