import type { Checkup, CheckupInput } from '@/models/checkup';

/** Due 10 days after `DEFAULT_NOW`. */
export function buildCheckupInput(overrides: Partial<CheckupInput> = {}): CheckupInput {
  return {
    title: 'Liver scan',
    dueDate: '2027-01-31',
    items: ['AFP', 'Ultrasound'],
    leadDays: 7,
    repeatMonths: null,
    ...overrides,
  };
}

export function buildCheckup(overrides: Partial<Checkup> = {}): Checkup {
  return {
    ...buildCheckupInput(),
    id: 'checkup-1',
    doneDate: null,
    notificationIds: [],
    ...overrides,
  };
}
