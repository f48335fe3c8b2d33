import type { ReactNode } from 'react';
import type { FlatListProps } from 'react-native';

import { CardSegment } from './card';
import { VirtualList } from './scroll-containers';

interface CardListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  data: readonly Item[];
  renderRow: (item: Item) => ReactNode;
}

/** A virtualized list whose rows form one card. */
export function CardList<Item>({ data, renderRow, ...props }: CardListProps<Item>): ReactNode {
  return (
    <VirtualList
      {...props}
      data={data}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === data.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
    />
  );
}
