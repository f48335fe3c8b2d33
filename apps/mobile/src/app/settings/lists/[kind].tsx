export { LookupListScreen as default } from '../../../features/settings/lookup-list-screen';
