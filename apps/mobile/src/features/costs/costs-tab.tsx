import type { PetTab } from '../../records/pet-tab';

export const costsTab: PetTab = { name: 'costs', label: 'Costs' };
