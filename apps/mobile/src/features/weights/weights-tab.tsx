import type { PetTab } from '../../records/pet-tab';

export const weightsTab: PetTab = { name: 'weights', label: 'Weights' };
