import { createStylesHook } from '../theme';
import { RADIUS, SPACING } from '../tokens';

export const useInputStyles = createStylesHook((colors) => ({
  box: {
    position: 'relative',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  value: { flex: 1, minWidth: 0, paddingVertical: SPACING.md },
  // The surrounding box shows the focus.
  textInput: { outlineStyle: 'solid', outlineWidth: 0 },
}));
