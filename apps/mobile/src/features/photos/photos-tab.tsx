import type { PetTab } from '../../records/pet-tab';

export const photosTab: PetTab = { name: 'photos', label: 'Photos' };
