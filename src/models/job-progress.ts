export interface JobProgress {
  /** The current step in the user's words, such as "Adding image 3 of 12". */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}
