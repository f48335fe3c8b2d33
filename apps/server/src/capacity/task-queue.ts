import fastq from 'fastq';

type Task<Result> = () => Promise<Result>;

type TaskQueue = <Result>(task: Task<Result>) => Promise<Result>;
type AccountQueue = <Result>(userId: string, task: Task<Result>) => Promise<Result>;

/** Runs tasks in order, at most `concurrency` at a time. */
export function createTaskQueue(concurrency: number): TaskQueue {
  const queue = fastq.promise((task: Task<unknown>) => task(), concurrency);
  return <Result>(task: Task<Result>) => queue.push(task) as Promise<Result>;
}

/**
 * One queue per account. Requests that need the same database lock wait here, where they hold no
 * pooled connection.
 */
export function createAccountQueue(concurrency: number): AccountQueue {
  const queuesByUserId = new Map<string, { enqueue: TaskQueue; taskCount: number }>();
  return (userId, task) => {
    const queue = queuesByUserId.get(userId) ?? {
      enqueue: createTaskQueue(concurrency),
      taskCount: 0,
    };
    queuesByUserId.set(userId, queue);
    queue.taskCount += 1;
    return queue.enqueue(task).finally(() => {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) queuesByUserId.delete(userId);
    });
  };
}
