import type { PetTab } from '../../records/pet-tab';

export const healthTab: PetTab = { name: 'health', label: 'Health' };
