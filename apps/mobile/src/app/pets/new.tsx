export { NewPetScreen as default } from '../../features/pet-editor/pet-editor-screens';
