export interface Clock {
  /** Returns the current time in epoch milliseconds. */
  getTime(): number;
  /** Calls `callback` once at `fireAt` (epoch milliseconds). Returns a function that cancels it. */
  setTimer(fireAt: number, callback: () => void): () => void;
}
