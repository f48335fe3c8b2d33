export { PetListScreen as default } from '../../features/pet-list/pet-list-screen';
