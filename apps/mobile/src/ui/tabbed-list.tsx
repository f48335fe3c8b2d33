import { type ReactElement, type ReactNode, useRef } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';

import type { SelectionProps } from './option';
import { VirtualList } from './scroll-containers';
import { TabStrip } from './tab-strip';
import { SPACING } from './tokens';

const LEADING_ROWS = ['header', 'tabs', 'summary'] as const;
const STICKY_INDICES = [LEADING_ROWS.indexOf('tabs')];

type LeadingRow = (typeof LEADING_ROWS)[number];

interface TabbedListProps<Item> {
  header: ReactNode;
  onHeaderHiddenChange: (isHidden: boolean) => void;
  tabs: SelectionProps<string>;
  /** Between the tab strip and the items. */
  summary: ReactNode;
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement | null;
}

/** A virtualized list whose header scrolls away and whose tab strip then stays at the top. */
export function TabbedList<Item extends { id: string }>({
  header,
  onHeaderHiddenChange,
  tabs,
  summary,
  items,
  renderItem,
}: TabbedListProps<Item>): ReactNode {
  const listRef = useRef<FlatList<LeadingRow | Item>>(null);
  const headerHeightRef = useRef(Infinity);
  const scrollOffsetRef = useRef(0);

  function changeTab(value: string): void {
    if (scrollOffsetRef.current > headerHeightRef.current) {
      listRef.current?.scrollToOffset({ offset: headerHeightRef.current, animated: false });
    }
    tabs.onChange(value);
  }

  function renderLeadingRow(row: LeadingRow): ReactElement {
    switch (row) {
      case 'header':
        return (
          <View onLayout={(event) => (headerHeightRef.current = event.nativeEvent.layout.height)}>
            {header}
          </View>
        );
      case 'tabs':
        return (
          <View style={styles.tabs}>
            <TabStrip {...tabs} onChange={changeTab} />
          </View>
        );
      case 'summary':
        return <View style={styles.summary}>{summary}</View>;
    }
  }

  return (
    <VirtualList<LeadingRow | Item>
      ref={listRef}
      data={[...LEADING_ROWS, ...items]}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      renderItem={({ item, index }) =>
        typeof item === 'string'
          ? renderLeadingRow(item)
          : renderItem(item, index - LEADING_ROWS.length)
      }
      stickyHeaderIndices={STICKY_INDICES}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        scrollOffsetRef.current = contentOffset.y;
        onHeaderHiddenChange(contentOffset.y > headerHeightRef.current / 3);
      }}
    />
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: -SPACING.lg },
  summary: { paddingTop: SPACING.lg },
});
