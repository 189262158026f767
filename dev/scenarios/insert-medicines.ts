import type { Dose, DoseOutcome } from '@/models/dose';
import { createDose, listSlots, type DoseSlot } from '@/models/dose-slots';
import { PENDING_OUTCOME } from '@/models/dose-state';
import {
  addDaysToDate,
  countDaysBetween,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
  toLocalDate,
  type LocalDate,
} from '@/models/local-date';
import { EVERY_WEEKDAY, type Medicine, type MedicinePause } from '@/models/medicine';
import type { Database } from '@/storage/database';
import { insertRows } from '@/storage/insert-rows';
import { doses } from '@/storage/schema/doses';
import { medicinePauses, medicines } from '@/storage/schema/medicines';

import { getRandomInteger, type Random } from './random';
import { getSampleId } from './sample-id';
import type { SampleMedicine } from './scenario';

const STREAK_DAY_COUNT = 12;
const LATE_RATE = 0.06;
const SKIPPED_SHARE = 0.12;
/** Every dose is missed on these days, and on the same days of earlier years. */
const MISSED_DAYS_AGO = [33, 145, 251];

export interface HistoryOptions {
  now: number;
  random: Random;
  isStreakPerfect: boolean;
}

const AUTOMATIC_MISS: DoseOutcome = { state: 'missed', takenAt: null, recordedAt: null };

function buildTakenOutcome(slot: DoseSlot, delayMinutes: number): DoseOutcome {
  const takenAt = slot.scheduledAt + delayMinutes * MINUTE_MS;
  return { state: delayMinutes > 60 ? 'late' : 'taken', takenAt, recordedAt: takenAt };
}

function chooseOutcome(
  sample: SampleMedicine,
  slot: DoseSlot,
  daysAgo: number,
  { now, random, isStreakPerfect }: HistoryOptions,
): DoseOutcome {
  if (daysAgo === 0) {
    return now - slot.scheduledAt > HOUR_MS ? buildTakenOutcome(slot, 4) : PENDING_OUTCOME;
  }
  if (!isStreakPerfect && daysAgo > STREAK_DAY_COUNT) {
    const endsStreak = daysAgo === STREAK_DAY_COUNT + 1 && slot.plannedTime === '20:00';
    if (endsStreak || MISSED_DAYS_AGO.includes(daysAgo % 365)) return AUTOMATIC_MISS;
    if (random() < sample.missRate) {
      const skippedOutcome = { state: 'skipped', takenAt: null, recordedAt: slot.scheduledAt };
      return random() < SKIPPED_SHARE ? (skippedOutcome as DoseOutcome) : AUTOMATIC_MISS;
    }
  }
  const isLate = random() < LATE_RATE;
  return buildTakenOutcome(slot, getRandomInteger(random, isLate ? 65 : 0, isLate ? 115 : 25));
}

function buildMedicine(sample: SampleMedicine, index: number, today: LocalDate): Medicine {
  const { name, doseAmount, doseUnit, times, notes, followUpMinutes } = sample;
  const startDate = addDaysToDate(today, -sample.startDaysAgo);
  return {
    id: getSampleId('medicine', index),
    name,
    doseAmount,
    doseUnit,
    times,
    notes,
    followUpMinutes,
    weekdays: EVERY_WEEKDAY,
    startDate,
    endDate: null,
    remindersOn: true,
    paused: false,
    createdAt: toInstant(startDate, '06:00'),
    lastGeneratedDate: today,
    deletedAt: null,
  };
}

function buildPauses({ pause }: SampleMedicine, index: number, today: LocalDate): MedicinePause[] {
  if (!pause) return [];
  return [
    {
      id: getSampleId('pause', index),
      medicineId: getSampleId('medicine', index),
      startedAt: toInstant(addDaysToDate(today, -pause.fromDaysAgo), '06:00'),
      endedAt: toInstant(addDaysToDate(today, -pause.toDaysAgo), '23:00'),
    },
  ];
}

/** Inserts the medicines and their doses up to today. The next sync generates the later ones. */
export function insertMedicines(
  database: Database,
  samples: SampleMedicine[],
  options: HistoryOptions,
): void {
  const today = toLocalDate(options.now);
  const doseRows: Dose[] = [];
  samples.forEach((sample, index) => {
    const { pause, previousDose } = sample;
    const medicine = buildMedicine(sample, index, today);
    insertRows(database, medicines, [medicine]);
    insertRows(database, medicinePauses, buildPauses(sample, index, today));

    for (const slot of listSlots(medicine, { from: medicine.startDate, to: today }, 0)) {
      const daysAgo = countDaysBetween(slot.doseDate, today);
      if (pause && daysAgo <= pause.fromDaysAgo && daysAgo >= pause.toDaysAgo) continue;
      const isBeforeChange = previousDose && daysAgo > previousDose.changedDaysAgo;
      doseRows.push({
        ...createDose(getSampleId('dose', doseRows.length), medicine, slot),
        ...chooseOutcome(sample, slot, daysAgo, options),
        doseAmount: isBeforeChange ? previousDose.doseAmount : medicine.doseAmount,
      });
    }
  });
  insertRows(database, doses, doseRows);
}
