import { createMessage, type Message, UserFacingError } from '@pet-records/domain/messages/message';
import { startTransition, useEffect, useRef, useState } from 'react';

import type { AppDispatch } from '../../store/create-store';
import { useAppDispatch, useFormatter } from '../../store/hooks';
import { createTimeSlicer, type Progress, type TimeSlicer } from '../../store/tasks/time-slicer';
import { useShowToast } from '../../ui/overlays/toast';

/** Quicker work shows no progress bar, and longer work renders one this often. */
const PROGRESS_INTERVAL_MS = 100;

interface ActionContext {
  dispatch: AppDispatch;
  reportProgressAndYield: TimeSlicer;
}

interface ActionState {
  isRunning: boolean;
  progress?: Progress;
  /** Set only with `showsErrorInline`. */
  errorMessage?: string;
}

const IDLE_STATE: ActionState = { isRunning: false };

export interface Action extends ActionState {
  /**
   * Calls `work` synchronously, so within the user's gesture. While a run is in progress, a
   * cancelable action replaces it and any other ignores the call.
   */
  runAction: (work: (context: ActionContext) => Promise<unknown>) => void;
  cancelAction?: () => void;
}

interface ActionOptions {
  /** The message for an error other than a `UserFacingError`. The default is that of a failed save. */
  describeError?: (error: unknown) => Message | undefined;
  /** Whether the component shows `errorMessage`. Otherwise, or once it unmounts, a toast does. */
  showsErrorInline?: boolean;
  /** Cancelable work also stops when its component unmounts. Work that writes rows must not. */
  isCancelable?: boolean;
  /** For a component that does not read `isRunning`: a quick run then renders nothing. */
  ignoresRunningState?: boolean;
}

/** Runs a component's asynchronous work one run at a time, and reports its progress and failure. */
export function useAction({
  describeError,
  showsErrorInline,
  isCancelable,
  ignoresRunningState,
}: ActionOptions = {}): Action {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { formatMessage } = useFormatter();
  const [state, setState] = useState(IDLE_STATE);
  // A ref, because a second tap can arrive before the render that disables the button.
  const controllerRef = useRef<AbortController>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      if (isCancelable) controllerRef.current?.abort();
    };
  }, [isCancelable]);

  function endRun(errorMessage?: string): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    const isInline = showsErrorInline && isMountedRef.current;
    setState(errorMessage && isInline ? { isRunning: false, errorMessage } : IDLE_STATE);
    if (errorMessage && !isInline) showToast({ message: errorMessage });
  }

  function formatError(error: unknown): string {
    if (error instanceof UserFacingError) return formatMessage(error.reason);
    console.warn('An action failed', error);
    return formatMessage(describeError?.(error) ?? createMessage('common.saveFailed'));
  }

  async function performWork(work: Parameters<Action['runAction']>[0]): Promise<void> {
    if (controllerRef.current && !isCancelable) return;
    controllerRef.current?.abort();
    const { signal } = (controllerRef.current = new AbortController());
    let renderedAtMs = performance.now();
    const reportProgressAndYield = createTimeSlicer(signal, (progress) => {
      if (performance.now() - renderedAtMs < PROGRESS_INTERVAL_MS) return;
      renderedAtMs = performance.now();
      setState({ isRunning: true, progress });
    });
    // A transition, so that this render does not delay `work`.
    startTransition(() => setState(ignoresRunningState ? IDLE_STATE : { isRunning: true }));
    try {
      await work({ dispatch, reportProgressAndYield });
      if (!signal.aborted) endRun();
    } catch (error) {
      if (!signal.aborted) endRun(formatError(error));
    }
  }

  return {
    ...state,
    runAction: (work) => void performWork(work),
    cancelAction: isCancelable ? () => endRun() : undefined,
  };
}
