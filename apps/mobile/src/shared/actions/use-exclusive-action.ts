import { useRef, useState } from 'react';

interface ExclusiveAction<Name> {
  runningAction: Name | null;
  /** Calls `performAction` synchronously, so within the user's gesture, unless an action is running. */
  runAction: (name: Name, performAction: () => Promise<void>) => void;
}

/** Runs a component's asynchronous actions one at a time. `onError` receives each rejection. */
export function useExclusiveAction<Name extends string>(
  onError: (error: unknown, name: Name) => void,
): ExclusiveAction<Name> {
  const [runningAction, setRunningAction] = useState<Name | null>(null);
  // A ref, because a second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runAction(name: Name, performAction: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningAction(name);
    try {
      await performAction();
    } catch (error) {
      onError(error, name);
    } finally {
      isRunningRef.current = false;
      setRunningAction(null);
    }
  }

  return { runningAction, runAction: (name, performAction) => void runAction(name, performAction) };
}
