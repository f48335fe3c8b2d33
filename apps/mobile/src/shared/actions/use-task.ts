import { BackupError } from '@pet-records/domain/backup/errors';
import { CsvInputError } from '@pet-records/domain/csv/errors';
import { useEffect, useRef, useState } from 'react';

import { type TimeSlicer, createTimeSlicer, type Progress } from '../../store/tasks/time-slicer';
import { useShowToast } from '../../ui/overlays/toast';

interface TaskState {
  isRunning: boolean;
  /** Absent during the first time slice, so that quick work shows no progress bar. */
  progress?: Progress;
  errorMessage?: string;
}

export interface Task extends TaskState {
  /** Replaces a cancelable run that is in progress. During any other run it does nothing. */
  startRun: (work: (reportProgressAndYield: TimeSlicer) => Promise<void>) => void;
  cancelRun?: () => void;
}

interface TaskOptions {
  /** Shown for an error that has no message for the user. */
  failureMessage: string;
  /** Cancelable work also stops when its component unmounts. Work that writes rows must not. */
  isCancelable: boolean;
}

function describeError(error: unknown, failureMessage: string): string {
  if (error instanceof BackupError || error instanceof CsvInputError) return error.message;
  console.warn('A task failed', error);
  return failureMessage;
}

/** Runs long work on a file and tracks its progress and its error. */
export function useTask({ failureMessage, isCancelable }: TaskOptions): Task {
  const showToast = useShowToast();
  const [state, setState] = useState<TaskState>({ isRunning: false });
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
    setState({ isRunning: false, errorMessage });
    if (errorMessage && !isMountedRef.current) showToast({ message: errorMessage });
  }

  const startRun: Task['startRun'] = (work) => {
    if (controllerRef.current && !isCancelable) return;
    controllerRef.current?.abort();
    const { signal } = (controllerRef.current = new AbortController());
    setState({ isRunning: true });
    work(createTimeSlicer(signal, (progress) => setState({ isRunning: true, progress }))).then(
      () => signal.aborted || endRun(),
      (error: unknown) => signal.aborted || endRun(describeError(error, failureMessage)),
    );
  };

  return { ...state, startRun, cancelRun: isCancelable ? () => endRun() : undefined };
}
