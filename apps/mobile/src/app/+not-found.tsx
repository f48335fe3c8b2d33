export { NotFoundScreen as default } from '../records/not-found-screen';
