import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useId,
} from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

export interface SheetEntry {
  id: string;
  /** The sheet that renders this one as a child. */
  parentId: string | null;
}

interface SheetStack {
  /** Returns the function that unregisters the sheet. */
  registerSheet: (entry: SheetEntry) => () => void;
  /** From back to front. */
  presentedIds: readonly string[];
  /** The front sheet renders it as a child. */
  dialog: ReactNode;
}

/** `null` within the dialog, which is not a member of the stack. */
export const SheetStackContext = createContext<SheetStack | null>(null);
const ParentSheetContext = createContext<string | null>(null);

/**
 * An iOS view controller presents one modal, and ignores a request for a second. A sheet that a
 * notification or a zone change opens beside another one therefore waits until that one closes.
 */
export function listPresentedIds(entries: readonly SheetEntry[]): string[] {
  const isFirstChild = (entry: SheetEntry): boolean =>
    entry === entries.find(({ parentId }) => parentId === entry.parentId);
  return (Platform.OS === 'ios' ? entries.filter(isFirstChild) : entries).map(({ id }) => id);
}

/**
 * Shares its sheet's modal, since an answer can close both together. Asked to dismiss a modal that
 * still presents another, iOS dismisses only the other, and the first then blocks every touch.
 */
function DialogLayer({ children }: PropsWithChildren): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.dialogLayer]}>
      {children}
    </View>
  );
}

/** The full-screen layer that holds a sheet. */
export function SheetModal({
  title,
  onClose,
  children,
}: PropsWithChildren<{ title: string; onClose: () => void }>): ReactNode {
  const id = useId();
  const parentId = use(ParentSheetContext);
  const stack = use(SheetStackContext);
  const registerSheet = stack?.registerSheet;
  useEffect(() => registerSheet?.({ id, parentId }), [registerSheet, id, parentId]);

  if (Platform.OS === 'ios') {
    if (stack && !stack.presentedIds.includes(id)) return null;
    if (!stack && parentId !== null) return <DialogLayer>{children}</DialogLayer>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <ParentSheetContext value={id}>
        {children}
        {stack?.presentedIds.at(-1) === id && stack.dialog}
      </ParentSheetContext>
    </Modal>
  );
}

const styles = StyleSheet.create({ dialogLayer: { zIndex: 1 } });
