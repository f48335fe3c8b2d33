import type { PetTab } from '../../records/pet-tab';

export const appointmentsTab: PetTab = { name: 'appointments', label: 'Appointments' };
