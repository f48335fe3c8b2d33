import type { PropsWithChildren, ReactNode } from 'react';
import {
  FlatList,
  type FlatListProps,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '../breakpoints';
import { IconButton } from '../button';
import { useGuardedPress } from '../double-tap/use-guarded-press';
import { X } from '../icons';
import { KeyboardAvoidingView } from '../keyboard';
import { HStack, layoutStyles } from '../layout';
import { Text } from '../text';
import { createStylesHook } from '../theme';
import { SPACING } from '../tokens';
import { useUiTexts } from '../ui-texts';
import { useViewportRowCount } from '../viewport-rows';
import { SheetModal } from './sheet-modal';
import { useCloseOnHistoryChange } from './use-close-on-history-change';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
}

function SheetFrame({
  title,
  onClose,
  footer,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const texts = useUiTexts();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  useCloseOnHistoryChange(onClose);
  const handleScrimPress = useGuardedPress(onClose);
  return (
    <SheetModal title={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, isWide && styles.wideOverlay, { paddingTop: insets.top }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isWide && styles.widePanel,
            { paddingBottom: insets.bottom + SPACING.md },
          ]}
        >
          <HStack style={styles.header}>
            <Text variant="heading" headingLevel={2} numberOfLines={4} style={layoutStyles.fill}>
              {title}
            </Text>
            <IconButton icon={X} label={texts.close} color="textMuted" onPress={onClose} />
          </HStack>
          {children}
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
        {/* After the panel, so that initial focus goes to a visible control. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={handleScrimPress}
          style={StyleSheet.absoluteFill}
        />
      </KeyboardAvoidingView>
    </SheetModal>
  );
}

/**
 * A modal panel that is open while mounted: at the bottom on a phone, centered on a wide screen.
 * iOS cannot present sibling modals, so a sheet that opens another must render it as a child.
 */
export function Sheet({ children, ...frameProps }: PropsWithChildren<SheetProps>): ReactNode {
  const styles = useStyles();
  return (
    <SheetFrame {...frameProps}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </SheetFrame>
  );
}

/** A `Sheet` whose content is a list that mounts only the rows near the viewport. */
export function ListSheet<Item>({
  title,
  onClose,
  footer,
  ...listProps
}: SheetProps & FlatListProps<Item>): ReactNode {
  const styles = useStyles();
  return (
    <SheetFrame title={title} onClose={onClose} footer={footer}>
      <FlatList
        initialNumToRender={useViewportRowCount()}
        windowSize={3}
        contentContainerStyle={styles.listContent}
        {...listProps}
      />
    </SheetFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  wideOverlay: { justifyContent: 'center' },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: 480,
    maxHeight: '90%',
    alignSelf: 'center',
    borderTopLeftRadius: SPACING.xl,
    borderTopRightRadius: SPACING.xl,
    backgroundColor: colors.surface,
  },
  widePanel: { borderRadius: SPACING.xl },
  header: { paddingTop: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  listContent: { paddingHorizontal: SPACING.lg },
}));
