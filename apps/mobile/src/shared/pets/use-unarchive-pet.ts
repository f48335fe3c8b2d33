import { useAppStore, useFormatter } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { revealPet } from '../../store/pets/group-filter';
import { selectRecordsByPetId } from '../../store/pets/pet-selectors';
import { DeletedRowError } from '../../store/tables/row-thunks';
import { hasCoursesToShift, unarchivePet } from '../../store/treatments/archive-pet';
import { useChoice } from '../../ui/overlays/confirm';
import { useShowToast } from '../../ui/overlays/toast';
import { useAction } from '../actions/use-action';

/** Returns a function that brings a pet back, and first asks how any interrupted course goes on. */
export function useUnarchivePet(): (petId: string) => void {
  const store = useAppStore();
  const { formatMessage } = useFormatter();
  const { runAction } = useAction();
  const requestChoice = useChoice();
  const showToast = useShowToast();

  function askWhetherToShift(name: string): Promise<boolean | undefined> {
    return requestChoice({
      title: formatMessage('pets.unarchive.coursesTitle'),
      message: formatMessage('pets.unarchive.coursesMessage', { name }),
      choices: [
        { value: true, label: formatMessage('pets.unarchive.shift'), variant: 'tonal' },
        { value: false, label: formatMessage('pets.unarchive.keepDates'), variant: 'tonal' },
      ],
    });
  }

  return (petId) =>
    runAction(async ({ dispatch }) => {
      const records = selectRecordsByPetId(store.getState(), petId);
      if (!records) throw new DeletedRowError('pets');
      const { name } = records.pet;
      const shiftsCourses =
        hasCoursesToShift(records, selectLocalTime(store.getState())) &&
        (await askWhetherToShift(name));
      if (shiftsCourses === undefined) return;
      await dispatch(unarchivePet(petId, shiftsCourses));
      await dispatch(revealPet(petId));
      showToast({ message: formatMessage('pets.unarchive.done', { name }) });
    });
}
