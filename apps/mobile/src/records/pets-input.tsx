import { compareText, formatCount, formatList } from '@pet-records/domain/formatting/text';
import { listEqualItems } from '@pet-records/domain/lookups/labels';
import type { Pet } from '@pet-records/domain/schemas/tables';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import { useAppSelector } from '../store/hooks';
import { selectLookupIndex, selectLookupOptions } from '../store/lookups/lookup-selectors';
import { selectPets } from '../store/pets/pet-selectors';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Checkbox } from '../ui/inputs/checkbox';
import { PickerButton } from '../ui/inputs/picker-button';
import { HStack, layoutStyles, VStack } from '../ui/layout';
import { Sheet } from '../ui/overlays/sheet';

interface PetsInputProps {
  label: string;
  petIds: readonly string[];
  /** Receives at least one id. */
  onChange: (petIds: string[]) => void;
}

/** "All pets" and each group that has any of `pets`. */
function usePetSets(pets: readonly Pet[]): { key: string; label: string; ids: string[] }[] {
  const lookupIndex = useAppSelector(selectLookupIndex);
  const groups = useAppSelector((state) => selectLookupOptions(state, 'group'));
  const groupSets = groups.map(({ id, label }) => {
    const equalGroups = listEqualItems(lookupIndex, 'group', label);
    const members = pets.filter((pet) => equalGroups.some((group) => group.id === pet.groupId));
    return { key: id, label, ids: members.map((pet) => pet.id) };
  });
  const allPets = { key: 'all', label: 'All pets', ids: pets.map((pet) => pet.id) };
  return [allPets, ...groupSets.filter(({ ids }) => ids.length > 0)];
}

/** Chooses pets one by one or by group. Renders nothing if there is only one to choose. */
export function PetsInput({ label, petIds, onChange }: PetsInputProps): ReactNode {
  const pets = useAppSelector(selectPets)
    .filter((pet) => pet.archivedOn === null || petIds.includes(pet.id))
    .sort((first, second) => compareText(first.name, second.name));
  const petSets = usePetSets(pets);
  const [draftIds, setDraftIds] = useState<string[] | null>(null);
  if (pets.length < 2) return null;

  function setSelected(ids: readonly string[], isSelected: boolean): void {
    const otherIds = (draftIds ?? []).filter((id) => !ids.includes(id));
    setDraftIds(isSelected ? [...otherIds, ...ids] : otherIds);
  }

  function closeSheet(): void {
    if (draftIds?.length) onChange(draftIds);
    setDraftIds(null);
  }

  const names = pets.filter((pet) => petIds.includes(pet.id)).map((pet) => pet.name);
  return (
    <>
      <PickerButton
        label={label}
        valueText={names.length > 3 ? formatCount(names.length, 'pet') : formatList(names)}
        placeholder="Choose"
        icon={ChevronDown}
        onPress={() => setDraftIds([...petIds])}
      />
      {draftIds && (
        <Sheet
          title="Choose pets"
          onClose={closeSheet}
          footer={
            <Button
              label={`Choose ${formatCount(draftIds.length, 'pet')}`}
              isDisabled={draftIds.length === 0}
              onPress={closeSheet}
            />
          }
        >
          <HStack gap="sm" style={layoutStyles.wrap}>
            {petSets.map(({ key, label: setLabel, ids }) => {
              const isSelected = ids.every((id) => draftIds.includes(id));
              return (
                <Chip
                  key={key}
                  role="checkbox"
                  label={setLabel}
                  isSelected={isSelected}
                  onPress={() => setSelected(ids, !isSelected)}
                />
              );
            })}
          </HStack>
          <VStack>
            {pets.map(({ id, name }) => (
              <Checkbox
                key={id}
                label={name}
                isChecked={draftIds.includes(id)}
                onChange={(isChecked) => setSelected([id], isChecked)}
              />
            ))}
          </VStack>
        </Sheet>
      )}
    </>
  );
}
