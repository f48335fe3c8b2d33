import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

/** Receives a blocked attempt to leave. Calling `resume` lets it go ahead. */
export type LeaveHandler = (resume: () => void) => void;

/** While `isActive`, intercepts in-app navigation, the back gesture and Android's back button. */
export function useRouteGuard(isActive: boolean, onLeave: LeaveHandler): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, ({ data }) => onLeave(() => navigation.dispatch(data.action)));
}
