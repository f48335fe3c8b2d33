export { SharePetScreen as default } from '../../../features/backup/share-pet-screen';
