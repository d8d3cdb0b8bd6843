export interface RateLimitStore {
  /** Atomically counts one request for `key`, and returns the total of the window that ends at `windowEnd`. */
  countRequest(key: string, windowEnd: number): Promise<number>;
  deleteEndedWindows(time: number): Promise<void>;
}
