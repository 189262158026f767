/** The expected doses of a journey. They are computed without any code from `src/`. */

const DAY_MS = 86_400_000;

export interface PlannedMedicine {
  name: string;
  amount: string;
  unit: 'mg' | 'ml';
  times: string[];
}

export interface ExpectedDose {
  date: string;
  time: string;
  medicineName: string;
  amountText: string;
  /** A snoozed dose is taken when its reminder returns, which is still on time. */
  outcome: 'taken' | 'snoozed' | 'late' | 'skipped' | 'missed';
}

/** Lists the `YYYY-MM-DD` dates from `from` to `to`, both included. */
export function listDates(from: string, to: string): string[] {
  const length = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
  return Array.from({ length }, (_, index) =>
    new Date(Date.parse(from) + index * DAY_MS).toISOString().slice(0, 10),
  );
}

/** `outcomes` is keyed by `YYYY-MM-DD` or `YYYY-MM-DD HH:mm`. Every other dose is taken. */
export function listDoses(
  medicines: PlannedMedicine[],
  dates: string[],
  outcomes: Record<string, ExpectedDose['outcome']> = {},
): ExpectedDose[] {
  return dates.flatMap((date) =>
    medicines.flatMap(({ name, amount, unit, times }) =>
      times.map((time) => ({
        date,
        time,
        medicineName: name,
        amountText: `${amount} ${unit}`,
        outcome: outcomes[`${date} ${time}`] ?? outcomes[date] ?? 'taken',
      })),
    ),
  );
}

/** Lists the `YYYY-MM` months of `doses`. */
export function listMonths(doses: ExpectedDose[]): string[] {
  return [...new Set(doses.map(({ date }) => date.slice(0, 7)))];
}

export function filterByMonth(doses: ExpectedDose[], month: string): ExpectedDose[] {
  return doses.filter(({ date }) => date.startsWith(month));
}

export function countOutcomes(
  doses: ExpectedDose[],
  ...outcomes: ExpectedDose['outcome'][]
): number {
  return doses.filter(({ outcome }) => outcomes.includes(outcome)).length;
}

export function countTaken(doses: ExpectedDose[]): number {
  return countOutcomes(doses, 'taken', 'snoozed', 'late');
}

/** Returns texts such as `93%` and `81 of 87`. */
export function formatAdherence(doses: ExpectedDose[]): { percent: string; ratio: string } {
  const takenCount = countTaken(doses);
  return {
    percent: `${Math.round((100 * takenCount) / doses.length)}%`,
    ratio: `${takenCount} of ${doses.length}`,
  };
}

/** Groups `doses` by date or by medicine, in order of first appearance. */
export function groupDoses(
  doses: ExpectedDose[],
  key: 'date' | 'medicineName',
): [string, ExpectedDose[]][] {
  const values = [...new Set(doses.map((dose) => dose[key]))];
  return values.map((value) => [value, doses.filter((dose) => dose[key] === value)]);
}

/** Counts the latest days of `doses` on which every dose was taken. */
export function countStreakDays(doses: ExpectedDose[]): number {
  const days = groupDoses(doses, 'date').sort(([first], [second]) => second.localeCompare(first));
  const breakIndex = days.findIndex(([, dayDoses]) => countTaken(dayDoses) < dayDoses.length);
  return breakIndex === -1 ? days.length : breakIndex;
}
