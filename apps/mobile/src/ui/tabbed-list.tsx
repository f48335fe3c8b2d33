import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';

import { Box } from './host/host-components';
import type { SelectionProps } from './option';
import { VirtualList } from './scroll-containers';
import { TabStrip } from './tab-strip';
import { SPACING } from './tokens';
import { useViewportRowsFirst } from './viewport-rows';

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
  minRowHeight?: number;
  minSummaryHeight?: number;
  renderItem: (item: Item, index: number) => ReactElement | null;
}

/** A virtualized list whose header scrolls away and whose tab strip then stays at the top. */
export function TabbedList<Item extends { id: string }>({
  header,
  onHeaderHiddenChange,
  tabs,
  summary,
  items,
  minRowHeight,
  minSummaryHeight,
  renderItem,
}: TabbedListProps<Item>): ReactNode {
  const listRef = useRef<FlatList<LeadingRow | Item>>(null);
  const headerHeightRef = useRef(Infinity);
  const scrollOffsetRef = useRef(0);
  // A new tab would otherwise mount as many items at once as the previous one had mounted.
  const listedItems = useViewportRowsFirst(items, tabs.value, minRowHeight, minSummaryHeight);

  // An effect, since a link in a tab's content can change the tab too.
  useLayoutEffect(() => {
    if (scrollOffsetRef.current > headerHeightRef.current) {
      listRef.current?.scrollToOffset({ offset: headerHeightRef.current, animated: false });
    }
  }, [tabs.value]);

  // Created outside `renderItem`, so that mounting a batch of items does not render them again.
  const leadingRows: Record<LeadingRow, ReactElement> = {
    header: (
      <View onLayout={(event) => (headerHeightRef.current = event.nativeEvent.layout.height)}>
        {header}
      </View>
    ),
    tabs: (
      <Box style={styles.tabs}>
        <TabStrip {...tabs} />
      </Box>
    ),
    summary: <Box style={styles.summary}>{summary}</Box>,
  };

  return (
    <VirtualList<LeadingRow | Item>
      ref={listRef}
      data={[...LEADING_ROWS, ...listedItems]}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      renderItem={({ item, index }) =>
        typeof item === 'string' ? leadingRows[item] : renderItem(item, index - LEADING_ROWS.length)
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
