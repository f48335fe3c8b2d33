export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getNowMs(): number;
}

export const systemClock: Clock = { getNowMs: () => Date.now() };
