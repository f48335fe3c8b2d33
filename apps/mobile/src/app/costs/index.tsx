export { AllCostsScreen as default } from '../../features/costs/all-costs-screen';
