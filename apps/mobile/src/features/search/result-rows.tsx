import { joinParts } from '@pet-records/domain/formatting/text';
import { listRowTexts, summarizeRecord } from '@pet-records/domain/records/record-summaries';
import { findExcerpt } from '@pet-records/domain/search/excerpt';
import { foldText } from '@pet-records/domain/search/fold-text';
import type { IndexedRecord } from '@pet-records/domain/search/record-index';
import { matchesMicrochip } from '@pet-records/domain/search/search-pets';
import { listMissingTerms, parseTerms } from '@pet-records/domain/search/search-terms';
import type { Pet } from '@pet-records/domain/tables/tables';
import { memo, type ReactNode } from 'react';

import { openPet, openRecord } from '../../shared/navigation/routes';
import { PetAvatar } from '../../shared/pets/pet-avatar';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLookupLabel } from '../../store/lookups/lookup-selectors';
import { selectPet, selectPetRecords } from '../../store/pets/pet-selectors';
import { selectSummaryContext } from '../../store/records/summary-context';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

/** The start of a title that a row shows on the narrowest screen. */
const VISIBLE_TITLE_LENGTH = 60;

interface ResultRowProps {
  pet: Pet;
  query: string;
  title: string;
  subtitle: string;
  /** Quoted if they hold a term that neither `title` nor `subtitle` shows. */
  texts: readonly string[];
  onPress: () => void;
}

function ResultRow({ pet, query, title, subtitle, texts, onPress }: ResultRowProps): ReactNode {
  const visibleText = foldText(`${title.slice(0, VISIBLE_TITLE_LENGTH)} ${subtitle}`);
  const excerpt = findExcerpt(texts, listMissingTerms(visibleText, parseTerms(query)));
  return (
    <ListRow
      title={title}
      subtitle={
        excerpt ? (
          <>
            {`${subtitle}\n${excerpt.prefix}`}
            <Text variant="label" color="primary">
              {excerpt.word}
            </Text>
            {excerpt.suffix}
          </>
        ) : (
          subtitle
        )
      }
      leading={<PetAvatar pet={pet} size={40} />}
      hasChevron
      onPress={onPress}
    />
  );
}

export const PetResultRow = memo(function PetResultRow({
  pet,
  query,
}: {
  pet: Pet;
  query: string;
}): ReactNode {
  const { formatMessage } = useFormatter();
  const labels = useAppSelector((state) =>
    joinParts(
      selectLookupLabel(state, pet.speciesId),
      pet.breed,
      pet.groupId && selectLookupLabel(state, pet.groupId),
      pet.archivedOn && formatMessage('search.archivedPet'),
    ),
  );
  const microchip = formatMessage('search.microchip', { number: pet.microchip ?? '' });
  return (
    <ResultRow
      pet={pet}
      query={query}
      title={pet.name}
      subtitle={matchesMicrochip(pet, parseTerms(query)) ? `${labels}\n${microchip}` : labels}
      texts={listRowTexts('pets', pet)}
      onPress={() => openPet(pet.id)}
    />
  );
});

export const RecordResultRow = memo(function RecordResultRow({
  record: { table, row },
  query,
}: {
  record: IndexedRecord;
  query: string;
}): ReactNode {
  const context = useAppSelector(selectSummaryContext);
  const pet = useAppSelector((state) => selectPet(state, row.petId));
  const records = useAppSelector((state) => pet && selectPetRecords(state, pet));
  const summary = records && summarizeRecord(records, table, row, context);
  // Results lag behind a delete until the next search completes.
  if (!pet || !summary) return null;
  return (
    <ResultRow
      pet={pet}
      query={query}
      title={summary.title}
      subtitle={joinParts(
        pet.name,
        summary.typeLabel !== summary.title && summary.typeLabel,
        context.formatter.formatDate(summary.date),
      )}
      texts={summary.texts}
      onPress={() => openRecord(table, row)}
    />
  );
});
