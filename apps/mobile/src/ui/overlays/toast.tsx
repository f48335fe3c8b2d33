import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LabeledAction } from '../banner';
import { Button } from '../button';
import { HStack, layoutStyles } from '../layout';
import { Text } from '../text';
import { createStylesHook, ThemeProvider, useThemeName } from '../theme';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../tokens';

const TOAST_TIMEOUT_MS = 8000;
/** Clears the tab bar and the floating button. */
const BOTTOM_OFFSET = 144;

interface Toast {
  message: string;
  action?: LabeledAction;
}

type ShowToast = (toast: Toast) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a brief message, which outlives the calling screen. */
export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const inverseThemeName = useThemeName() === 'dark' ? 'light' : 'dark';
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), TOAST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleAction(): void {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      <View role="status" style={[layoutStyles.content, styles.container, { bottom }]}>
        {toast && (
          <HStack gap="md" style={styles.toast}>
            <ThemeProvider themeName={inverseThemeName}>
              <Text variant="label" style={styles.message}>
                {toast.message}
              </Text>
              {toast.action && (
                <Button variant="text" label={toast.action.label} onPress={handleAction} />
              )}
            </ThemeProvider>
          </HStack>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { position: 'absolute', pointerEvents: 'box-none' },
  toast: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.input,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: SPACING.lg },
}));
