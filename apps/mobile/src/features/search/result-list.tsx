import type { SearchResults } from '@pet-records/domain/search/search';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { CardSegment } from '../../ui/card';
import { VirtualList } from '../../ui/scroll-containers';
import { SectionHeading } from '../../ui/section-heading';
import { EmptyState } from '../../ui/status-views';
import { PetResultRow, RecordResultRow } from './result-rows';

function EmptyResults({ query }: { query: string }): ReactNode {
  return query === '' ? (
    <EmptyState
      icon={Search}
      title="Find anything"
      message="Type a name, a breed, part of a microchip number, or words from any record."
    />
  ) : (
    <EmptyState
      icon={SearchX}
      title="Nothing found"
      message="Check the spelling, or try fewer words."
    />
  );
}

/** Memoized, so that a keystroke renders only the input. */
export const ResultList = memo(function ResultList({
  query,
  pets,
  records,
}: SearchResults): ReactNode {
  const items = [...pets, ...records];
  return (
    <VirtualList
      // A new query starts at the top, with one screen of rows.
      key={query}
      data={items}
      keyExtractor={(item) => ('row' in item ? item.row.id : item.id)}
      renderItem={({ item, index }) => {
        const isFirst = index === 0 || index === pets.length;
        return (
          <>
            {isFirst && <SectionHeading title={'row' in item ? 'Records' : 'Pets'} />}
            <CardSegment
              isFirst={isFirst}
              isLast={index === pets.length - 1 || index === items.length - 1}
            >
              {'row' in item ? (
                <RecordResultRow record={item} query={query} />
              ) : (
                <PetResultRow pet={item} query={query} />
              )}
            </CardSegment>
          </>
        );
      }}
      // As a header it stays at the top, above the keyboard.
      ListHeaderComponent={items.length === 0 ? <EmptyResults query={query} /> : null}
      onScrollBeginDrag={() => Keyboard.dismiss()}
    />
  );
});
