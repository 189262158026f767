import type { LocalDate } from './local-date';

/** A missed or skipped dose. */
export interface UntakenDose {
  date: LocalDate;
  /** True if the medicine's previous dose was also missed or skipped. */
  followsUntakenDose: boolean;
}

/** Consecutive doses of one medicine that were missed or skipped. */
export interface UntakenRun {
  doseCount: number;
  firstDate: LocalDate;
}

/** `doses` is chronological. Of equally long runs, the latest is returned. */
export function findLongestUntakenRun(doses: UntakenDose[]): UntakenRun | null {
  let longestRun: UntakenRun | null = null;
  let run: UntakenRun | null = null;
  for (const { date, followsUntakenDose } of doses) {
    if (run !== null && followsUntakenDose) run.doseCount += 1;
    else run = { doseCount: 1, firstDate: date };
    if (longestRun === null || run.doseCount >= longestRun.doseCount) longestRun = run;
  }
  return longestRun;
}
