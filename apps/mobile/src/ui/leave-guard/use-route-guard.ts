import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

/** Receives a blocked navigation, which `resumeNavigation` completes. */
export type LeaveHandler = (resumeNavigation: () => void) => void;

/** While `isActive`, intercepts in-app navigation, the back gesture and Android's back button. */
export function useRouteGuard(isActive: boolean, onLeave: LeaveHandler): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, ({ data }) => onLeave(() => navigation.dispatch(data.action)));
}
