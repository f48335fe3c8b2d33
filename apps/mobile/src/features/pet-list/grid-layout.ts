import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';

import { useIsWideLayout } from '../../ui/breakpoints';
import { SPACING } from '../../ui/tokens';
import { useViewportRowCount } from '../../ui/viewport-rows';

export const CARD_GAP = SPACING.md;
export const MIN_CARD_HEIGHT = 98;
const THREE_COLUMN_MIN_WIDTH = 1240;

interface GridLayout {
  columnCount: number;
  viewportRowCount: number;
  /** Widens the screen's content column for the grid. */
  contentStyle: ViewStyle | undefined;
}

export function useGridLayout(): GridLayout {
  const { width } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const wideColumnCount = width < THREE_COLUMN_MIN_WIDTH ? 2 : 3;
  return {
    columnCount: isWide ? wideColumnCount : 1,
    viewportRowCount: useViewportRowCount(MIN_CARD_HEIGHT + CARD_GAP),
    contentStyle: isWide ? styles.wideContent : undefined,
  };
}

const styles = StyleSheet.create({ wideContent: { maxWidth: 1200 } });
