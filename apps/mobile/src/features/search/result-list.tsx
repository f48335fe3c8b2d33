import type { SearchResults } from '@pet-records/domain/search/search';
import { memo, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useFormatter } from '../../store/hooks';
import { CardSegment } from '../../ui/card';
import { Search, SearchX } from '../../ui/icons';
import { VirtualList } from '../../ui/scroll-containers';
import { SectionHeading } from '../../ui/section-heading';
import { EmptyState } from '../../ui/status-views';
import { TALL_ROW_HEIGHT, useViewportRowCount } from '../../ui/viewport-rows';
import { PetResultRow, RecordResultRow } from './result-rows';

function EmptyResults({ query }: { query: string }): ReactNode {
  const { formatMessage } = useFormatter();
  const state = query === '' ? 'prompt' : 'noResults';
  return (
    <EmptyState
      icon={query === '' ? Search : SearchX}
      title={formatMessage(`search.${state}.title`)}
      message={formatMessage(`search.${state}.message`)}
    />
  );
}

/** Memoized, so that a keystroke renders only the input. */
export const ResultList = memo(function ResultList({
  query,
  pets,
  records,
}: SearchResults): ReactNode {
  const { formatMessage } = useFormatter();
  const items = [...pets, ...records];
  return (
    <VirtualList
      // A new query starts at the top, with one screen of rows.
      key={query}
      // A phone's keyboard would otherwise cover the last results.
      keyboardDismissMode="on-drag"
      data={items}
      initialNumToRender={useViewportRowCount(TALL_ROW_HEIGHT)}
      keyExtractor={(item) => ('row' in item ? item.row.id : item.id)}
      renderItem={({ item, index }) => {
        const isFirst = index === 0 || index === pets.length;
        return (
          <>
            {isFirst && (
              <SectionHeading
                title={
                  'row' in item
                    ? formatMessage('search.records')
                    : formatMessage('tables.pets.title')
                }
              />
            )}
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
