import { router } from 'expo-router';

import { NEW_RECORD_ID } from '../../shared/navigation/routes';
import { getTimerId, type ObservationTimer } from '../../store/observations/observation-timers';

export function openObservationHistory(petId: string, typeId: string): void {
  router.navigate(`/pets/${petId}/observations/types/${typeId}`);
}

export function openTimerEditor(timer: ObservationTimer): void {
  router.navigate(
    `/pets/${timer.petId}/observations/${NEW_RECORD_ID}?timerId=${getTimerId(timer)}`,
  );
}
