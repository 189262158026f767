/** Every create, edit and delete action of the app, for Chromium and for Jest alike. */

import assert from 'node:assert/strict';

type Name = string | RegExp;

export interface ScreenDriver {
  pressButton(name: Name): Promise<void>;
  pressControl(role: 'radio' | 'switch' | 'tab', name: Name): Promise<void>;
  typeText(label: string, text: string): Promise<void>;
  pickValue(value: string): Promise<void>;
  closeSheet(): Promise<void>;
  /** Rejects unless an element shows `text` or has it as its spoken label. */
  assertShown(text: Name): Promise<void>;
  assertSwitch(name: string, isOn: boolean): Promise<void>;
  /** Answers the next use of the camera. */
  queuePhoto(): Promise<void>;
  /** Generates and shares the PDF from the export screen, and returns its text. */
  sharePdf(): Promise<string>;
  /** Exports from the back-up screen. Returns a function that picks that archive for an import. */
  exportBackup(): Promise<() => Promise<void>>;
}

async function addAndEditMedicine(driver: ScreenDriver): Promise<void> {
  await driver.pressButton('Add medicine');
  await driver.typeText('Name', 'Entecavir');
  await driver.pressButton('Add time');
  await driver.pickValue('20:00');
  await driver.pressButton('Save medicine');
  await driver.pressButton('Entecavir, 20:00, 1 tablet, Pending');
  await driver.pressButton('Edit medicine');
  await driver.pressButton('Pause medicine');
  await driver.assertShown(/^Paused: no doses/);
  await driver.pressButton('Resume medicine');
  await driver.typeText('Dose amount', '2');
  await driver.pressButton('Save medicine');
  await driver.assertShown('Entecavir, 20:00, 2 tablets, Pending');
}

async function markDoses(driver: ScreenDriver): Promise<void> {
  await driver.pressButton('Mark Entecavir at 08:00 as taken');
  await driver.assertShown('1 of 2 taken');
  await driver.pressButton('Undo');
  await driver.assertShown('0 of 2 taken');
  await driver.pressButton('Mark Entecavir at 08:00 as taken');
  await driver.pressButton('Entecavir, 08:00, 1 tablet, Late at 13:12');
  await driver.pressButton('Change taken time, 13:12');
  await driver.pickValue('08:05');
  await driver.closeSheet();
  await driver.assertShown('Entecavir, 08:00, 1 tablet, Taken at 08:05');
  await driver.pressButton(/^Entecavir, 20:00/);
  await driver.pressButton('Mark as skipped');
  await driver.assertShown('Entecavir, 20:00, 2 tablets, Skipped');
}

async function addAndEditLabResult(driver: ScreenDriver): Promise<void> {
  await driver.pressControl('tab', 'Records');
  await driver.pressButton('Add lab result');
  await driver.typeText('ALT value', '34');
  await driver.pressButton('Save result');
  await driver.pressButton('21 Jan 2027, 1 value');
  await driver.pressButton('Edit result');
  await driver.typeText('ALT value', '44');
  await driver.pressButton('Save result');
  await driver.assertShown(/^ALT, .*44 U\/L$/);
  await driver.pressButton('Back');
}

async function addAndEditExamination(driver: ScreenDriver): Promise<void> {
  await driver.pressControl('radio', 'Imaging');
  await driver.pressButton('Add examination');
  await driver.typeText('Key findings', 'Coarse texture');
  await driver.pressButton('Save examination');
  await driver.pressButton(/^Ultrasound, 21 Jan 2027/);
  await driver.pressButton('Edit examination');
  await driver.typeText('Key findings', 'No focal lesion');
  await driver.pressButton('Save examination');
  await driver.assertShown('No focal lesion');
  await driver.pressButton('Back');
}

async function addAndEditDocument(driver: ScreenDriver): Promise<void> {
  await driver.pressControl('radio', 'Documents');
  await driver.queuePhoto();
  await driver.pressButton('Add document');
  await driver.pressButton(/^Take a photo/);
  await driver.pressButton('Photo, not linked, 21 Jan 2027');
  await driver.pressButton('Add caption');
  await driver.typeText('Caption', 'Right lobe');
  await driver.pressButton('Save caption');
  await driver.assertShown('Right lobe, full size');
  await driver.pressButton('Link to entry');
  await driver.pressControl('radio', '21 Jan 2027, Ultrasound');
  await driver.assertShown('Ultrasound · 21 Jan 2027');
  await driver.pressButton(/^(Back|Close)$/);
}

async function addAndEditCheckup(driver: ScreenDriver): Promise<void> {
  await driver.pressControl('tab', 'Check-ups');
  await driver.pressButton('Add check-up');
  await driver.typeText('Title', 'Blood tests');
  await driver.pressButton(/^Due date/);
  await driver.pickValue('2027-01-31');
  await driver.pressButton('Save check-up');
  await driver.pressButton('Blood tests, In 10 days');
  await driver.pressControl('switch', 'Repeats');
  await driver.pressButton('Save changes');
  await driver.pressButton('Blood tests, In 10 days');
  await driver.pressButton('Mark done: Blood tests');
  await driver.pressButton('Confirm');
  await driver.assertShown('Blood tests, Due 21 Jul 2027');
}

async function changeSettings(driver: ScreenDriver): Promise<void> {
  await driver.pressControl('tab', 'Settings');
  await driver.pressButton('New day starts at, 00:00');
  await driver.pressControl('radio', '04:00');
  await driver.assertShown('New day starts at, 04:00');
  await driver.pressButton('Name on PDF, Not set');
  await driver.typeText('Name or patient number', 'Patient 4821');
  await driver.pressButton('Save name');
  await driver.assertShown('Name on PDF, Patient 4821');
  await driver.pressControl('switch', 'Reminder sound');
  await driver.assertSwitch('Reminder sound', false);
  await driver.pressControl('switch', 'Names in reminders');
  await driver.assertSwitch('Names in reminders', true);
}

async function exportPdf(driver: ScreenDriver): Promise<void> {
  await driver.pressButton('Export PDF');
  assert.match(await driver.sharePdf(), /Patient 4821.*Entecavir.*No focal lesion/);
  await driver.pressButton('Back');
  await driver.pressButton('Close');
}

async function deleteAllAndRestore(driver: ScreenDriver): Promise<void> {
  await driver.pressButton('Export back-up, Never');
  const chooseArchive = await driver.exportBackup();
  await driver.pressButton('Done');
  await driver.pressButton('Delete all data');
  await driver.typeText('Type DELETE to confirm', 'DELETE');
  await driver.pressButton('Delete everything');
  await driver.pressButton('I understand');
  await driver.assertShown('No medication plan yet');
  await driver.pressButton('Restore a back-up');
  await chooseArchive();
  await driver.pressButton('Import this back-up');
  await driver.pressButton('Go to Today');
  await driver.assertShown('1 of 2 taken');
}

async function confirmDeletion(driver: ScreenDriver, buttonName: string): Promise<void> {
  await driver.pressButton(buttonName);
  await driver.pressButton('Delete');
}

async function deleteEachRecord(driver: ScreenDriver): Promise<void> {
  await driver.pressControl('tab', 'Records');
  await driver.pressButton('21 Jan 2027, 1 value');
  await confirmDeletion(driver, 'Delete result');
  await driver.assertShown('No lab results yet');

  await driver.pressControl('radio', 'Imaging');
  await driver.pressButton(/^Ultrasound, 21 Jan 2027/);
  await confirmDeletion(driver, 'Delete examination');
  await driver.assertShown('Add your first examination');

  await driver.pressControl('radio', 'Documents');
  await driver.pressButton(/not linked/);
  await confirmDeletion(driver, 'Delete document');
  await driver.assertShown('No documents yet');

  await driver.pressControl('tab', 'Check-ups');
  await driver.pressButton('Blood tests, Due 21 Jul 2027');
  await confirmDeletion(driver, 'Delete check-up');
  await driver.assertShown('No check-ups planned');

  await driver.pressControl('tab', 'Settings');
  await driver.pressButton('Medicines, 1');
  await driver.pressButton(/^Entecavir, 2 tablets/);
  await confirmDeletion(driver, 'Delete medicine');
  await driver.assertShown('No medication plan yet');
}

/** Starts on an empty Today at 2027-01-21 13:12. Rejects at the first action that fails. */
export async function performEveryWrite(driver: ScreenDriver): Promise<void> {
  await addAndEditMedicine(driver);
  await markDoses(driver);
  await addAndEditLabResult(driver);
  await addAndEditExamination(driver);
  await addAndEditDocument(driver);
  await addAndEditCheckup(driver);
  await changeSettings(driver);
  await exportPdf(driver);
  await deleteAllAndRestore(driver);
  await deleteEachRecord(driver);
}
