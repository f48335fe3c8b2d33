import { StyleSheet, type TextStyle } from 'react-native';

import { type TextVariant, TYPOGRAPHY } from './tokens';

/** React Native scales these with the system's text size. */
export const textStyles: Record<TextVariant, TextStyle> = StyleSheet.create(TYPOGRAPHY);
