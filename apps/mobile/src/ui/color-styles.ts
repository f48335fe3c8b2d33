import { createStylesHook } from './theme';

// react-native-web compiles a style sheet once, but an inline style on every render.

export const useTextColorStyles = createStylesHook((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

export const useBackgroundStyles = createStylesHook((colors) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, backgroundColor]) => [name, { backgroundColor }]),
  ),
);
