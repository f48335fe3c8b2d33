import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { Box } from './host/host-components';
import { ChevronLeft } from './icons';
import { HStack, layoutStyles } from './layout';
import { Text } from './text';
import { createStylesHook } from './theme';
import { SPACING } from './tokens';
import { useUiTexts } from './ui-texts';

/** True above a bottom tab bar, which covers the bottom inset itself. */
export const HasBottomBarContext = createContext(false);

/** The root of every screen: the background, inside the safe area. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const paddingBottom = use(HasBottomBarContext) ? 0 : bottom;
  const padding = { paddingTop: top, paddingRight: right, paddingBottom, paddingLeft: left };
  return (
    <Box role="main" style={[styles.screen, padding]}>
      <Box style={styles.safeArea}>{children}</Box>
    </Box>
  );
}

interface HeaderProps {
  title: string;
  style?: StyleProp<ViewStyle>;
}

/** The header of a top-level tab. `children` are icon buttons. */
export function LargeHeader({ title, style, children }: PropsWithChildren<HeaderProps>): ReactNode {
  const styles = useStyles();
  return (
    <HStack style={[layoutStyles.content, styles.largeHeader, style]}>
      <Text variant="title" headingLevel={1} style={layoutStyles.fill}>
        {title}
      </Text>
      {children}
    </HStack>
  );
}

/** The header of a pushed screen. `children` are icon buttons. */
export function BackHeader({
  title,
  style,
  onBack,
  children,
}: PropsWithChildren<HeaderProps & { onBack: () => void }>): ReactNode {
  const texts = useUiTexts();
  const styles = useStyles();
  return (
    <HStack style={[layoutStyles.content, styles.backHeader, style]}>
      <IconButton icon={ChevronLeft} label={texts.back} onPress={onBack} />
      <Box style={layoutStyles.fill}>
        {title !== '' && (
          <Text variant="heading" headingLevel={1} numberOfLines={2}>
            {title}
          </Text>
        )}
      </Box>
      {children}
    </HStack>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  safeArea: { flex: 1, position: 'relative' },
  largeHeader: {
    minHeight: 68,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  backHeader: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.xs },
}));
