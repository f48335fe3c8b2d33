// A browser scrolls the focused input above its on-screen keyboard in any scroll view.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from 'react-native';
