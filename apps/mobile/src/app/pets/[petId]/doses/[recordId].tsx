export { DoseScreen as default } from '../../../../features/doses/dose-screen';
