export { GroupWeightsScreen as default } from '../../../features/weights/group-weights-screen';
