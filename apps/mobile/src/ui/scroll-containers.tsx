import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { KeyboardAwareScrollView } from './keyboard';
import { layoutStyles, VStack } from './layout';
import { SPACING } from './tokens';
import { useViewportRowCount } from './viewport-rows';

/** Fits a label of two lines at 200% text size. */
const FLOATING_BUTTON_CLEARANCE = 128;

/** A screen's scrolling content column. It keeps the focused input above the keyboard. */
export function ScrollContent({
  gap,
  children,
}: PropsWithChildren<{ gap?: keyof typeof SPACING }>): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={SPACING.xxl * 2}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={scrollContentStyle}
    >
      <VStack gap={gap}>{children}</VStack>
    </KeyboardAwareScrollView>
  );
}

/** A screen's content column as a list that mounts only the rows near the viewport. */
export function VirtualList<Item>({
  contentContainerStyle,
  ...props
}: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }): ReactNode {
  return (
    <FlatList
      initialNumToRender={useViewportRowCount()}
      windowSize={5}
      // Android's default of true detaches sticky rows.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[scrollContentStyle, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});

/** The content column, with room below it for the floating button. */
export const scrollContentStyle = [layoutStyles.content, styles.content];
