import { printToFileAsync } from 'expo-print';

import { printer } from '@/platform/expo/printer';

import { setPlatform } from './support/phone-state';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/report.pdf' })),
}));

const job = {
  html: '<head></head><body></body>',
  pageSize: { width: 595, height: 842 },
  margins: { top: 10, right: 20, bottom: 30, left: 40 },
};

test('ios gets the margins as an option only', async () => {
  setPlatform('ios');
  await printer.printToFile(job);
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: job.html,
    width: 595,
    height: 842,
    margins: job.margins,
  });
});

test('android gets the margins as CSS only, and a fixed text zoom', async () => {
  setPlatform('android');
  await printer.printToFile(job);
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<head><style>@page { margin: 10pt 20pt 30pt 40pt; }</style></head><body></body>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('the result is the URI of the PDF', async () => {
  expect(await printer.printToFile(job)).toBe('file:///cache/report.pdf');
});
