import { type CalendarDate, compareChronologically } from '../calendar/calendar-date';
import { compareByName } from '../pets/pet-order';
import type { SummaryContext } from '../records/record-summaries';
import type { Pet, PetRecords } from '../tables/tables';
import type { IncrementalTask } from '../utilities/incremental-task';
import { splitIntoBatches } from '../utilities/split-into-batches';
import { type ChunkIndex, type IndexedRecord, iterateChunks } from './record-index';
import { getFoldedProfile, rankPet } from './search-pets';
import { listMissingTerms, parseTerms, removeNameTerms, type SearchTerm } from './search-terms';

const DATES_PER_STEP = 100;

export interface SearchResults {
  query: string;
  /** Matches by name, then by microchip number, then by the rest of the profile. */
  pets: Pet[];
  /** Newest first. */
  records: IndexedRecord[];
}

/** Each term must be in the record or in its pet's name, and at least one in the record. */
function listRequiredTerms(pet: Pet, terms: readonly SearchTerm[]): readonly SearchTerm[] {
  const termsOutsideName = removeNameTerms(terms, getFoldedProfile(pet).name);
  return termsOutsideName.length > 0 ? termsOutsideName : terms;
}

function listMatches(chunk: ChunkIndex, terms: readonly SearchTerm[]): IndexedRecord[] {
  if (terms.length === 0 || listMissingTerms(chunk.joinedText, terms).length > 0) return [];
  return terms
    .reduce((texts, term) => texts.filter(term.occursIn), chunk.texts)
    .flatMap((text) => chunk.recordsByText.get(text) ?? []);
}

function compareNewestFirst(first: IndexedRecord, second: IndexedRecord): number {
  return compareChronologically(second.time, first.time);
}

/**
 * Searches in short steps, so that the caller can pause or abandon it at any yield. A blank `query`
 * matches nothing but still builds the index, which later searches reuse.
 */
export function* iterateSearchSteps(
  allRecords: readonly PetRecords[],
  query: string,
  context: SummaryContext,
): IncrementalTask<SearchResults> {
  const terms = parseTerms(query);
  const petMatches: { pet: Pet; rank: number }[] = [];
  // Sorting the dates alone stays short even if every record matches.
  const matchesByDate = new Map<CalendarDate, IndexedRecord[]>();

  for (const [petIndex, records] of allRecords.entries()) {
    const fraction = petIndex / allRecords.length;
    const { pet } = records;
    const rank = rankPet(pet, terms, context.lookupIndex);
    if (terms.length > 0 && rank !== null) petMatches.push({ pet, rank });
    yield fraction;

    const requiredTerms = listRequiredTerms(pet, terms);
    for (const chunk of iterateChunks(records, context)) {
      listMatches(chunk, requiredTerms).forEach((record) => {
        const matches = matchesByDate.get(record.date);
        if (matches) matches.push(record);
        else matchesByDate.set(record.date, [record]);
      });
      yield fraction;
    }
  }

  petMatches.sort(
    (first, second) => first.rank - second.rank || compareByName(first.pet, second.pet),
  );
  yield 1;
  const records: IndexedRecord[] = [];
  const dates = [...matchesByDate.keys()].sort().reverse();
  for (const batch of splitIntoBatches(dates, DATES_PER_STEP)) {
    for (const date of batch) {
      const matches = matchesByDate.get(date)?.sort(compareNewestFirst);
      matches?.forEach((record) => records.push(record));
    }
    yield 1;
  }
  return { query, pets: petMatches.map(({ pet }) => pet), records };
}
