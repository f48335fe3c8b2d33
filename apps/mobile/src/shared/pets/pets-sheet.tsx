import { joinParts } from '@pet-records/domain/formatting/text';
import { listPetGroups } from '@pet-records/domain/pets/pet-groups';
import type { Pet } from '@pet-records/domain/tables/tables';
import { memo, type ReactNode, useCallback, useState } from 'react';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLookupIndex, selectLookupLabel } from '../../store/lookups/lookup-selectors';
import { Button } from '../../ui/button';
import { Chip, ChipRow } from '../../ui/chip';
import { Checkbox } from '../../ui/inputs/checkbox';
import { VStack } from '../../ui/layout';
import { Sheet } from '../../ui/overlays/sheet';
import { PetAvatar } from './pet-avatar';

type SetSelected = (pets: readonly Pet[], isSelected: boolean) => void;

interface PetCheckboxProps {
  pet: Pet;
  isChecked: boolean;
  onChange: SetSelected;
}

/** Memoized, so that a tap renders one row of a long list. */
const PetCheckbox = memo(function PetCheckbox({
  pet,
  isChecked,
  onChange,
}: PetCheckboxProps): ReactNode {
  const speciesLabel = useAppSelector((state) => selectLookupLabel(state, pet.speciesId));
  return (
    <Checkbox
      label={pet.name}
      description={joinParts(speciesLabel, pet.breed)}
      leading={<PetAvatar pet={pet} size={36} />}
      isChecked={isChecked}
      onChange={() => onChange([pet], !isChecked)}
    />
  );
});

interface PetsSheetProps {
  pets: readonly Pet[];
  initialIds: readonly string[];
  onClose: (selectedIds: string[]) => void;
}

export function PetsSheet({ pets, initialIds, onClose }: PetsSheetProps): ReactNode {
  const { formatMessage } = useFormatter();
  const groups = listPetGroups(pets, useAppSelector(selectLookupIndex));
  const petSets = [
    { id: 'all', label: formatMessage('pets.picker.all'), pets },
    ...groups.filter((group) => group.pets.length > 0),
  ];
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set(initialIds));
  const closeSheet = (): void => onClose([...selectedIds]);

  const setSelected = useCallback<SetSelected>((changedPets, isSelected) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      for (const { id } of changedPets) {
        if (isSelected) nextIds.add(id);
        else nextIds.delete(id);
      }
      return nextIds;
    });
  }, []);

  return (
    <Sheet
      title={formatMessage('pets.picker.title')}
      onClose={closeSheet}
      footer={
        <Button
          label={formatMessage('pets.picker.confirm', { count: selectedIds.size })}
          isDisabled={selectedIds.size === 0}
          onPress={closeSheet}
        />
      }
    >
      <ChipRow>
        {petSets.map((petSet) => {
          const isSelected = petSet.pets.every(({ id }) => selectedIds.has(id));
          return (
            <Chip
              key={petSet.id}
              role="checkbox"
              label={petSet.label}
              isSelected={isSelected}
              onPress={() => setSelected(petSet.pets, !isSelected)}
            />
          );
        })}
      </ChipRow>
      <VStack gap="sm">
        {pets.map((pet) => (
          <PetCheckbox
            key={pet.id}
            pet={pet}
            isChecked={selectedIds.has(pet.id)}
            onChange={setSelected}
          />
        ))}
      </VStack>
    </Sheet>
  );
}
