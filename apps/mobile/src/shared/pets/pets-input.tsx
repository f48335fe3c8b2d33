import { compareByName } from '@pet-records/domain/pets/pet-order';
import { type ReactNode, useMemo, useState } from 'react';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectPets } from '../../store/pets/pet-selectors';
import { ChevronDown } from '../../ui/icons';
import { PickerButton } from '../../ui/inputs/picker-button';
import { PetsSheet } from './pets-sheet';

const MAX_NAME_COUNT = 3;

interface PetsInputProps {
  label: string;
  petIds: readonly string[];
  /** Receives at least one id. */
  onChange: (petIds: string[]) => void;
}

/** Chooses pets one by one or by group. Renders nothing if there is only one to choose. */
export function PetsInput({ label, petIds, onChange }: PetsInputProps): ReactNode {
  const { formatList, formatMessage } = useFormatter();
  const allPets = useAppSelector(selectPets);
  const sortedPets = useMemo(() => [...allPets].sort(compareByName), [allPets]);
  const pets = sortedPets.filter((pet) => pet.archivedOn === null || petIds.includes(pet.id));
  const [isOpen, setIsOpen] = useState(false);
  if (pets.length < 2) return null;

  const names = pets.filter((pet) => petIds.includes(pet.id)).map((pet) => pet.name);
  return (
    <>
      <PickerButton
        label={label}
        valueText={
          names.length > MAX_NAME_COUNT
            ? formatMessage('tables.pets.count', { count: names.length })
            : formatList(names)
        }
        placeholder={formatMessage('common.choose')}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PetsSheet
          pets={pets}
          initialIds={petIds}
          onClose={(selectedIds) => {
            if (selectedIds.length > 0) onChange(selectedIds);
            setIsOpen(false);
          }}
        />
      )}
    </>
  );
}
