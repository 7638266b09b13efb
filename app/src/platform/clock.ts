export interface Clock {
  /** Wall-clock time, which the user can change. */
  getEpochMs(): number;
  /** Time since an arbitrary origin in this process; it never goes backwards. */
  getMonotonicMs(): number;
}
