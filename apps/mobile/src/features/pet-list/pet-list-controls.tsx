import { PET_SORT_MODES, type PetSortMode } from '@pet-records/domain/schemas/settings';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactNode, useState } from 'react';

import { useRunCommand } from '../../shared/actions/use-run-command';
import { useAppSelector } from '../../store/hooks';
import { selectSettings, updateSettings } from '../../store/settings/settings';
import { IconButton } from '../../ui/button';
import { OptionSheet } from '../../ui/overlays/option-sheet';

const SORT_LABELS: Record<PetSortMode, string> = {
  dateAdded: 'Date added',
  name: 'Name',
  species: 'Species',
  sex: 'Sex',
  age: 'Age',
  custom: 'Custom',
};
const SORT_OPTIONS = PET_SORT_MODES.map((value) => ({ value, label: SORT_LABELS[value] }));

export function PetListControls(): ReactNode {
  const runCommand = useRunCommand();
  const { petSortMode, isPetListGrouped } = useAppSelector(selectSettings);
  const [isSortMenuOpen, setIsSortMenuOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Layers}
        label="Group pets"
        isChecked={isPetListGrouped}
        onPress={() => runCommand(updateSettings({ isPetListGrouped: !isPetListGrouped }))}
      />
      <IconButton
        icon={ArrowUpDown}
        label={`Sort by: ${SORT_LABELS[petSortMode]}`}
        onPress={() => setIsSortMenuOpen(true)}
      />
      {isSortMenuOpen && (
        <OptionSheet
          label="Sort by"
          options={SORT_OPTIONS}
          value={petSortMode}
          onChange={(value) => runCommand(updateSettings({ petSortMode: value }))}
          onClose={() => setIsSortMenuOpen(false)}
        />
      )}
    </>
  );
}
