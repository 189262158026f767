import { EVERY_WEEKDAY, type MedicineInput } from '@/models/medicine';

export function buildMedicineInput(overrides: Partial<MedicineInput> = {}): MedicineInput {
  return {
    name: 'Entecavir',
    doseAmount: 0.5,
    doseUnit: 'mg',
    times: ['08:00'],
    weekdays: EVERY_WEEKDAY,
    startDate: '2015-01-01',
    endDate: null,
    remindersOn: true,
    followUpMinutes: 0,
    notes: null,
    ...overrides,
  };
}
