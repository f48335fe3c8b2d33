// React Native's own `KeyboardAvoidingView` observes Android's main window, and not that of a modal.
export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';
