import type { PetTab } from '../../records/pet-tab';

export const trainingTab: PetTab = { name: 'training', label: 'Training' };
