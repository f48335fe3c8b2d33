import type { PetSection } from '@pet-records/domain/pets/pet-groups';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openPet } from '../../shared/navigation/routes';
import { Box } from '../../ui/host/host-components';
import { layoutStyles } from '../../ui/layout';
import { VirtualList } from '../../ui/scroll-containers';
import { SectionHeading } from '../../ui/section-heading';
import { CARD_GAP, useGridLayout } from './grid-layout';
import { MoveButtons } from './move-buttons';
import { PetCard } from './pet-card';

export interface PetGridProps {
  sections: readonly PetSection[];
  header: ReactElement;
  footer: ReactElement;
}

interface GridRow {
  id: string;
  section: PetSection;
  startIndex: number;
}

function listGridRows(sections: readonly PetSection[], columnCount: number): GridRow[] {
  return sections.flatMap((section) =>
    section.pets.flatMap(({ id }, index) =>
      index % columnCount === 0 ? [{ id, section, startIndex: index }] : [],
    ),
  );
}

export function PetGrid({
  sections,
  header,
  footer,
  hasMoveButtons = false,
}: PetGridProps & { hasMoveButtons?: boolean }): ReactNode {
  const { columnCount, viewportRowCount, contentStyle } = useGridLayout();

  function renderRow({ section: { label, pets }, startIndex }: GridRow): ReactElement {
    return (
      <>
        {startIndex === 0 && label !== null && <SectionHeading title={label} />}
        <Box style={[styles.row, startIndex > 0 && styles.subsequentRow]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => {
            const pet = pets[startIndex + columnIndex];
            return (
              <Box key={pet?.id ?? columnIndex} style={layoutStyles.fill}>
                {pet && (
                  <PetCard
                    pet={pet}
                    onOpen={openPet}
                    trailing={hasMoveButtons && <MoveButtons pet={pet} pets={pets} />}
                  />
                )}
              </Box>
            );
          })}
        </Box>
      </>
    );
  }

  return (
    <VirtualList
      data={listGridRows(sections, columnCount)}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={viewportRowCount}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CARD_GAP },
  subsequentRow: { paddingTop: CARD_GAP },
  footer: { flexGrow: 1 },
});
