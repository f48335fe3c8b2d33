import type { FastifyReply } from 'fastify';

import { type BudgetLimits, createBudget } from '../../capacity/budget';
import { createAccountQueue, createTaskQueue } from '../../capacity/task-queue';
import { readBody, type UnreadBody } from '../../http/request-body';
import { runAfterResponse } from '../../http/response-close';

const KB = 1024;
const MB = 1024 * KB;

const BODY_LIMITS: BudgetLimits = {
  resource: 'bytes of pushes',
  maxPerAccount: 16 * MB,
  maxTotal: 32 * MB,
};
/** Bodies up to this size are not counted, so that large pushes cannot lock out a marked dose. */
const SMALL_BODY_BYTES = 32 * KB;
/** A push takes several times its size while it is processed, so larger ones run one at a time. */
const LARGE_BODY_BYTES = MB;

const RESPONSE_LIMITS: BudgetLimits = {
  resource: 'bytes of responses',
  maxPerAccount: 16 * MB,
  maxTotal: 32 * MB,
};
/** A phone must be able to download and parse a response. */
const MAX_RESPONSE_BYTES = 8 * MB;
/** Has space for the largest valid row. */
const MIN_RESPONSE_BYTES = 256 * KB;

/** Leaves pooled connections for authentication and the other routes. */
const TOTAL_CONCURRENCY = 7;
/** One push of an account is validated while a second waits for the lock and a third commits. */
const ACCOUNT_CONCURRENCY = 3;

/** Returns a response whose rows take at most `maxByteCount`. */
type ResponseBuilder = (maxByteCount: number) => Promise<Buffer>;

/** Bounds the memory and the pooled connections that sync takes, in all and for each account. */
interface SyncCapacity {
  runPull(userId: string, reply: FastifyReply, buildPage: ResponseBuilder): Promise<Buffer>;
  /** Throws a 429 or 503 error, before it reads `body`, if there is no space for it. */
  runPush(
    userId: string,
    reply: FastifyReply,
    body: UnreadBody<string>,
    processBody: (bytes: Buffer, maxResponseBytes: number) => Promise<Buffer>,
  ): Promise<Buffer>;
}

export function createSyncCapacity(): SyncCapacity {
  const bodyBudget = createBudget(BODY_LIMITS);
  const responseBudget = createBudget(RESPONSE_LIMITS);
  const enqueuePull = createAccountQueue(ACCOUNT_CONCURRENCY);
  const enqueuePush = createAccountQueue(ACCOUNT_CONCURRENCY);
  const enqueueLargePush = createTaskQueue(1);
  const enqueueDatabaseTask = createTaskQueue(TOTAL_CONCURRENCY);

  /** Under load a response gets shorter, and is never refused. */
  function runBuilder(
    userId: string,
    reply: FastifyReply,
    buildResponse: ResponseBuilder,
  ): Promise<Buffer> {
    const limitToAvailable = (byteCount: number): number =>
      Math.min(byteCount, responseBudget.getAvailableAmount(userId));
    return enqueueDatabaseTask(async () => {
      const reservedByteCount = limitToAvailable(MAX_RESPONSE_BYTES);
      const release = responseBudget.reserve(userId, reservedByteCount);
      const response = await buildResponse(Math.max(reservedByteCount, MIN_RESPONSE_BYTES)).finally(
        release,
      );
      runAfterResponse(reply, responseBudget.reserve(userId, limitToAvailable(response.length)));
      return response;
    });
  }

  return {
    runPull: (userId, reply, buildPage) =>
      enqueuePull(userId, () => runBuilder(userId, reply, buildPage)),
    async runPush(userId, reply, body, processBody) {
      const { maxByteCount } = body;
      const release = bodyBudget.reserve(
        userId,
        maxByteCount > SMALL_BODY_BYTES ? maxByteCount : 0,
      );
      try {
        const bytes = await readBody(body);
        const runTask = (): Promise<Buffer> =>
          runBuilder(userId, reply, (maxResponseBytes) => processBody(bytes, maxResponseBytes));
        return await enqueuePush(userId, () =>
          bytes.length > LARGE_BODY_BYTES ? enqueueLargePush(runTask) : runTask(),
        );
      } finally {
        release();
      }
    },
  };
}
