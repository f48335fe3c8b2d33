import { getFirstLine } from '@pet-records/domain/formatting/text';
import { memoizeWeakly } from '@pet-records/domain/utilities/memoize';
import type { Photo } from '@pet-records/domain/tables/tables';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openNewRecord, openRecord } from '../../shared/navigation/routes';
import { TABLE_PRESENTATIONS } from '../../shared/navigation/table-presentations';
import { EmptyTab, type PetTab, type PetTabProps } from '../../shared/records/pet-tab';
import { useFormatter, useInstantFormatter } from '../../store/hooks';
import { selectRecordsNewestFirst } from '../../store/pets/pet-selectors';
import { FloatingButton } from '../../ui/button';
import { Images, Plus } from '../../ui/icons';
import { HStack } from '../../ui/layout';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { Thumbnail } from '../../shared/media/thumbnail';

const COLUMN_COUNT = 3;
/** On a screen that is 320 points wide. */
const MIN_TILE_SIZE = 97;
const TILE_PADDING = SPACING.xs / 2;

/** One item of Pet Detail's virtualized list. */
interface GridRow {
  id: string;
  photos: readonly Photo[];
}

const splitIntoRows = memoizeWeakly((photos: readonly Photo[]): GridRow[] =>
  Array.from({ length: Math.ceil(photos.length / COLUMN_COUNT) }, (_, rowIndex) => ({
    id: `photo-row-${rowIndex}`,
    photos: photos.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  })),
);

const PhotoTile = memo(function PhotoTile({ photo }: { photo: Photo }): ReactNode {
  const { formatMessage } = useFormatter();
  const dateText = useInstantFormatter().formatDate(photo.takenAt);
  return (
    <Touchable
      aria-label={`${getFirstLine(photo.caption) ?? formatMessage('tables.photos.noun')}, ${dateText}`}
      onPress={() => openRecord('photos', photo)}
      style={styles.tile}
    >
      <Thumbnail row={photo} />
    </Touchable>
  );
});

function AddPhotosButton({ petId }: PetTabProps): ReactNode {
  const label = useFormatter().formatMessage('photos.add');
  return (
    <FloatingButton icon={Plus} label={label} onPress={() => openNewRecord('photos', petId)} />
  );
}

export const photosTab: PetTab<GridRow> = {
  name: TABLE_PRESENTATIONS.photos.segment,
  labelKey: 'tables.photos.title',
  Action: AddPhotosButton,
  list: {
    selectItems: (state, petId) => splitIntoRows(selectRecordsNewestFirst(state, 'photos', petId)),
    renderItem: ({ photos }) => (
      <HStack style={styles.row}>
        {photos.map((photo) => (
          <PhotoTile key={photo.id} photo={photo} />
        ))}
      </HStack>
    ),
    emptyState: <EmptyTab icon={Images} messageKey="photos.emptyAlbum" />,
    minRowHeight: MIN_TILE_SIZE,
  },
};

const styles = StyleSheet.create({
  row: { marginHorizontal: -TILE_PADDING },
  tile: { width: `${100 / COLUMN_COUNT}%`, padding: TILE_PADDING },
});
