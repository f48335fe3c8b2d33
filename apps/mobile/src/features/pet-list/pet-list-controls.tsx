import { PET_SORT_MODES } from '@pet-records/domain/schemas/settings';
import { type ReactNode, useState } from 'react';

import { useUpdateSettings } from '../../shared/settings/use-update-settings';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectSettings } from '../../store/settings/settings';
import { IconButton } from '../../ui/button';
import { ArrowUpDown, Layers } from '../../ui/icons';
import { OptionSheet } from '../../ui/overlays/option-sheet';

export function PetListControls(): ReactNode {
  const { formatMessage } = useFormatter();
  const updateSettings = useUpdateSettings();
  const { petSortMode, isPetListGrouped } = useAppSelector(selectSettings);
  const [isSortMenuOpen, setIsSortMenuOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Layers}
        label={formatMessage('pets.list.group')}
        isChecked={isPetListGrouped}
        onPress={() => updateSettings({ isPetListGrouped: !isPetListGrouped })}
      />
      <IconButton
        icon={ArrowUpDown}
        label={formatMessage('pets.list.currentSort', {
          mode: formatMessage(`pets.list.sortModes.${petSortMode}`),
        })}
        onPress={() => setIsSortMenuOpen(true)}
      />
      {isSortMenuOpen && (
        <OptionSheet
          label={formatMessage('pets.list.sort')}
          options={PET_SORT_MODES.map((value) => ({
            value,
            label: formatMessage(`pets.list.sortModes.${value}`),
          }))}
          value={petSortMode}
          onChange={(value) => updateSettings({ petSortMode: value })}
          onClose={() => setIsSortMenuOpen(false)}
        />
      )}
    </>
  );
}
