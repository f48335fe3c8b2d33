import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useUpdateSettings } from '../../shared/settings/use-update-settings';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectFilterGroup, selectPetGroups } from '../../store/pets/pet-list-selectors';
import { Chip } from '../../ui/chip';
import { HStack, layoutStyles } from '../../ui/layout';
import { SPACING } from '../../ui/tokens';
import { useCenteredSelection } from '../../ui/use-centered-selection';
import { useGridLayout } from './grid-layout';

const ALL_PETS_ID = 'all';

/** The chips scroll on a phone, and wrap on a wide screen, where a mouse cannot scroll sideways. */
export function GroupFilter(): ReactNode {
  const { formatMessage } = useFormatter();
  const updateSettings = useUpdateSettings();
  const groups = useAppSelector(selectPetGroups);
  const selectedId = useAppSelector(selectFilterGroup)?.id ?? ALL_PETS_ID;
  const { columnCount, contentStyle } = useGridLayout();
  const { scrollViewProps, recordItemLayout } = useCenteredSelection(selectedId);
  if (groups.length === 0) return null;

  const isWrapping = columnCount > 1;
  const chips = (
    <HStack
      role="radiogroup"
      aria-label={formatMessage('pets.list.groupFilter')}
      style={[styles.chips, isWrapping && layoutStyles.wrap]}
    >
      {[{ id: ALL_PETS_ID, label: formatMessage('pets.list.allGroups') }, ...groups].map(
        ({ id, label }) => (
          <View key={id} onLayout={(event) => recordItemLayout(id, event)}>
            <Chip
              role="radio"
              label={label}
              isSelected={id === selectedId}
              onPress={() => updateSettings({ groupFilterId: id === ALL_PETS_ID ? null : id })}
            />
          </View>
        ),
      )}
    </HStack>
  );
  return (
    <View style={[layoutStyles.content, contentStyle, styles.container]}>
      {isWrapping ? chips : <ScrollView {...scrollViewProps}>{chips}</ScrollView>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 0, paddingBottom: SPACING.xs },
  chips: { columnGap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
