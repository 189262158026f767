import type { JobControl } from '@/services/job';
import { addCheckup, completeCheckup } from '@/services/checkups';
import { markDose, setDoseStates } from '@/services/doses';
import { saveImagingExam } from '@/services/imaging-exams';
import { saveLabResult } from '@/services/lab-results';
import { addMedicine, deleteMedicine, pauseMedicine } from '@/services/medicines';
import { pickAttachments } from '@/services/pick-attachments';
import { updateSettings } from '@/services/settings';
import { syncSchedule } from '@/services/sync-schedule';
import { listDoses } from '@/storage/dose-repository';

import { createFakeImage } from '../fakes/fake-image-processor';
import type { FileContent } from '../fakes/fake-media-picker';
import { buildMedicineInput } from './medicine-builders';
import { createTestServices, setClock, waitUntilIdle, type TestServices } from './test-services';

/** The clock of both sample phones once their data is in. */
export const SAMPLE_NOW = '2027-01-21 09:00';
export const PATIENT_LABEL = 'Patient 王 4471';

/** Returns bytes that the app accepts as a PDF. */
export function createPdfBytes(content: string): Uint8Array {
  return new TextEncoder().encode(`%PDF-1.4\n${content}\nstartxref\n0\n%%EOF\n`);
}

export function createJobControl(): JobControl {
  return { signal: new AbortController().signal, onProgress: () => undefined };
}

/** Returns the ids of the new, unlinked attachments. */
export async function addDocuments(
  services: TestServices,
  ...contents: FileContent[]
): Promise<string[]> {
  services.mediaPicker.queueFiles(...contents);
  const outcome = await pickAttachments(
    services,
    'file',
    { kind: 'documents' },
    createJobControl(),
  );
  if (outcome.status !== 'imported' || outcome.report.failures.length > 0) {
    throw new Error(`Not every document was added: ${JSON.stringify(outcome)}`);
  }
  return outcome.report.attachments.map(({ id }) => id);
}

async function addDoseHistory(services: TestServices): Promise<void> {
  const times = ['08:00', '20:00'];
  addMedicine(services, buildMedicineInput({ times, followUpMinutes: 15, notes: "'); --\n空腹" }));
  pauseMedicine(services, addMedicine(services, buildMedicineInput({ name: 'Ursodiol' })));
  deleteMedicine(services, addMedicine(services, buildMedicineInput({ name: 'Lamivudine' })));
  await setClock(services, SAMPLE_NOW);
  await syncSchedule(services);
  const [first, second, , , , , latest] = listDoses(services.getDatabase(), {
    from: '2027-01-18',
    to: '2027-01-21',
  });
  if (!first || !second || !latest) throw new Error('Expected 7 doses from 18 to 21 January.');
  setDoseStates(services, [first.id], 'late');
  setDoseStates(services, [second.id], 'skipped');
  markDose(services, latest.id);
}

async function addRecords(services: TestServices): Promise<void> {
  const attachmentIds = await addDocuments(
    services,
    { name: 'sheet.jpg', bytes: createFakeImage(300, 400) },
    // A streaming ZIP reader would stop at this signature of a data descriptor.
    { name: 'Befund (März).pdf', bytes: createPdfBytes('PK\x07\x08 sample report') },
  );
  const range = { refLow: null, refHigh: null };
  const labValues = [
    {
      marker: 'HBV_DNA',
      value: 0,
      unit: 'IU/mL',
      belowDetection: true,
      comparator: '<',
      enteredText: '<20',
      ...range,
    },
    {
      marker: 'TBIL',
      value: 0.1 + 0.2,
      unit: 'µmol/L',
      belowDetection: false,
      comparator: null,
      enteredText: '0,3',
      refLow: 3.4,
      refHigh: 20.5,
    },
  ] as const;
  saveLabResult(
    services,
    { date: '2026-12-14', labName: 'City Hospital', notes: null, values: [...labValues] },
    { attachmentIds: attachmentIds.slice(0, 1) },
  );
  saveImagingExam(services, {
    date: '2026-11-02',
    type: 'elastography',
    findings: '',
    stiffnessKpa: 6.8,
    capDbm: 240,
  });
  const checkup = { title: 'Liver clinic', items: ['AFP', 'ALT'], leadDays: 7, repeatMonths: 1 };
  const checkupId = addCheckup(services, { ...checkup, dueDate: '2027-01-04' });
  completeCheckup(services, checkupId, { doneDate: '2027-01-05', shouldCreateNext: true });
}

/** Returns services with a row in every table and no default setting, all written through service calls. */
export async function createSourceServices(): Promise<TestServices> {
  const services = await createTestServices('2027-01-18 07:00');
  await updateSettings(services, {
    disclaimerAccepted: true,
    dayBoundaryHour: 4,
    reminderSound: false,
    namesInReminders: true,
    patientLabel: PATIENT_LABEL,
  });
  await addDoseHistory(services);
  await addRecords(services);
  await waitUntilIdle(services);
  return services;
}

/** Returns services with another sandbox path and data of their own, for an import to replace. */
export async function createTargetServices(now = SAMPLE_NOW): Promise<TestServices> {
  const services = await createTestServices(now, { sandboxUri: 'file:///other-sandbox' });
  await updateSettings(services, { disclaimerAccepted: true, patientLabel: 'Previous label' });
  addMedicine(services, buildMedicineInput({ name: 'Tenofovir', times: ['12:00'] }));
  await addDocuments(services, { name: 'old.jpg', bytes: createFakeImage(200, 100) });
  await waitUntilIdle(services);
  return services;
}
