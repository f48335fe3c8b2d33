import type { ReactNode } from 'react';

import { ActionStatus } from './action-status';
import type { Task } from './use-task';

/** @deprecated Use `ActionStatus`. */
export function TaskStatus({ task }: { task: Task }): ReactNode {
  return <ActionStatus action={{ ...task, cancelAction: task.cancelRun }} />;
}
