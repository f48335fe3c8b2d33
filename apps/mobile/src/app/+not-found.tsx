export { NotFoundScreen as default } from '../shared/navigation/not-found-screen';
