import type { CalendarDate } from '../calendar/calendar-date';
import { compareByName } from '../pets/pet-order';
import type { SummaryContext } from '../records/record-summaries';
import type { Pet, PetRecords } from '../tables/tables';
import { type IndexedRecord, iterateChunks } from './record-index';
import { createMicrochipMatcher, getFoldedProfile, rankPet } from './search-pets';
import { listMissingTerms, parseTerms } from './search-terms';

export interface SearchResults {
  query: string;
  /** Matches by name, then by microchip number, then by the rest of the profile. */
  pets: Pet[];
  /** Newest first. */
  records: IndexedRecord[];
}

/** Each term must be in the record or in its pet's name, and at least one in the record. */
function createRecordMatcher(pet: Pet, terms: readonly string[]): (text: string) => boolean {
  const termsOutsideName = listMissingTerms(getFoldedProfile(pet).name, terms);
  const [firstTerm, ...otherTerms] = termsOutsideName.length > 0 ? termsOutsideName : terms;
  if (firstTerm === undefined) return () => false;
  return (text) => text.includes(firstTerm) && otherTerms.every((term) => text.includes(term));
}

/**
 * Searches in short steps, so that the caller can pause or abandon it at any yield. A blank `query`
 * matches nothing but still builds the index, which later searches reuse.
 */
export function* iterateSearchSteps(
  allRecords: readonly PetRecords[],
  query: string,
  context: SummaryContext,
): Generator<void, SearchResults> {
  const terms = parseTerms(query);
  const matchesMicrochip = createMicrochipMatcher(query);
  const petMatches: { pet: Pet; rank: number }[] = [];
  // Sorting the dates alone stays short even if every record matches.
  const matchesByDate = new Map<CalendarDate, IndexedRecord[]>();

  for (const records of allRecords) {
    const { pet } = records;
    const rank = rankPet(pet, terms, matchesMicrochip(pet), context.lookupIndex);
    if (terms.length > 0 && rank !== null) petMatches.push({ pet, rank });
    yield;

    const matchesText = createRecordMatcher(pet, terms);
    for (const chunk of iterateChunks(records, context)) {
      chunk.forEach((record) => {
        if (!matchesText(record.foldedText)) return;
        const matches = matchesByDate.get(record.date);
        if (matches) matches.push(record);
        else matchesByDate.set(record.date, [record]);
      });
      yield;
    }
  }

  petMatches.sort(
    (first, second) => first.rank - second.rank || compareByName(first.pet, second.pet),
  );
  yield;
  const records: IndexedRecord[] = [];
  for (const date of [...matchesByDate.keys()].sort().reverse()) {
    matchesByDate.get(date)?.forEach((record) => records.push(record));
    yield;
  }
  return { query, pets: petMatches.map(({ pet }) => pet), records };
}
