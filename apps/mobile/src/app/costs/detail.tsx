export { CostDetailScreen as default } from '../../features/costs/cost-detail-screen';
