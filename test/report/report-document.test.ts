import * as fc from 'fast-check';

import { createFormatter } from '@/models/formatter';
import { getRecentRange } from '@/models/local-date';
import type { ReportOptions, ReportSection } from '@/models/report-options';
import { html } from '@/report/html';
import { renderReportDocument } from '@/report/report-document';
import { addMedicine, deleteMedicine } from '@/services/medicines';
import { gatherReportData } from '@/services/report/gather-report-data';

import { BRITISH_LOCALE } from '../fakes/fake-device';
import { buildMedicineInput } from '../support/medicine-builders';
import { storeAttachment, storeExam, storeLabResult } from '../support/report-records';
import { buildReportOptions, listSectionsExcept } from '../support/run-export';
import { createTestServices, type TestServices } from '../support/test-services';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

/** Returns the text of the document's body, with single spaces between its elements. */
function renderText(options: Partial<ReportOptions> = {}): string {
  const data = gatherReportData(services, buildReportOptions(options));
  return renderReportDocument(data, [], createFormatter(BRITISH_LOCALE))
    .replace(/^[^]*<body>/, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, code: string) => String.fromCharCode(Number(code)))
    .replace(/\s+/g, ' ');
}

describe('html', () => {
  test('leaves no markup character of an interpolated string', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(String(html`${text}`).replace(/&#\d+;/g, '')).not.toMatch(/[&<>"']/);
      }),
      { seed: 1 },
    );
  });

  test('escapes nested markup once', () => {
    expect(String(html`<i>${[html`<b>${'<'}</b>`, '&']}</i>`)).toBe('<i><b>&#60;</b>&#38;</i>');
  });

  test('prints 0, but not null or false', () => {
    expect(String(html`${[0, null, false]}`)).toBe('0');
  });
});

test.each([
  ['2027-01-21', '2026-07-22'],
  ['2026-08-31', '2026-03-01'],
])('the six months up to %s start on %s', (today, from) => {
  expect(getRecentRange(today, 6)).toEqual({ from, to: today });
});

test.each<[ReportSection, string]>([
  ['medicines', 'No medicines in this period.'],
  ['adherence', 'No doses recorded in this period.'],
  ['labs', 'No lab results in this period.'],
  ['charts', 'No values to chart in this period.'],
  ['imaging', 'No imaging in this period.'],
  ['attachments', 'No attachments in this period.'],
])('the empty %s section says so only when selected', (section, message) => {
  expect(renderText({ sections: [section] })).toContain(message);
  expect(renderText({ sections: listSectionsExcept(section) })).not.toContain(message);
});

test('the HTML holds the full disclaimer', () => {
  expect(renderText()).toContain(
    'It does not replace your doctor’s diagnosis or treatment advice.',
  );
});

test('records on both ends of the range appear, and those a day outside do not', () => {
  for (const day of ['09', '10', '20', '21']) {
    const date = `2026-12-${day}`;
    const ownerId = storeLabResult(services, [{ marker: 'ALT', value: Number(`7${day}`) }], {
      date,
    });
    storeExam(services, { date, findings: `Exam${day}` });
    storeAttachment(services, null, { ownerType: 'lab', ownerId, caption: `Photo${day}` });
  }
  const text = renderText({ range: { from: '2026-12-10', to: '2026-12-20' } });
  const matches = new Set(text.match(/\b(7|Exam|Photo)\d\d\b/g));
  expect(matches).toEqual(new Set(['710', '720', 'Exam10', 'Exam20', 'Photo10', 'Photo20']));
});

describe('lab values', () => {
  test('each carries its own unit when the units of a marker differ', () => {
    storeLabResult(services, [{ marker: 'TBIL', value: 0.8, unit: 'mg/dL' }], {
      date: '2026-01-01',
    });
    storeLabResult(services, [{ marker: 'TBIL', value: 14.2, refLow: 3, refHigh: 21 }]);
    const text = renderText({ sections: ['labs'] });
    expect(text).toContain('Total bilirubin 3–21 µmol/L 0.8 mg/dL 14.2 µmol/L');
    expect(text).toContain('units vary 14 Dec 2026 14.2 µmol/L 3–21 1 Jan 2026 0.8 mg/dL');
  });

  test('each arrow follows the range of its own result', () => {
    storeLabResult(services, [{ marker: 'ALT', value: 44, refHigh: 50 }], { date: '2026-01-01' });
    storeLabResult(services, [{ marker: 'ALT', value: 44, refHigh: 40 }]);
    expect(renderText()).toContain('14 Dec 2026 44 ↑ up to 40 1 Jan 2026 44 up to 50');
  });

  test('a marker that the latest three results lack keeps its value and date on page 1', () => {
    storeLabResult(services, [{ marker: 'AFP', value: 3.1 }], { date: '2026-01-01' });
    for (const month of [2, 3, 4, 5]) {
      storeLabResult(services, [{ marker: 'ALT', value: month * 10 }], {
        date: `2026-0${month}-01`,
      });
    }
    expect(renderText()).toContain(
      'ALT U/L 30 (1 Mar 2026) 40 (1 Apr 2026) 50 (1 May 2026) AFP ng/mL — — 3.1 (1 Jan 2026)',
    );
  });

  test('a unit that does not convert gets a chart of its own', () => {
    storeLabResult(services, [{ marker: 'HBV_DNA', value: 5000, unit: 'copies/mL' }], {
      date: '2026-01-01',
    });
    storeLabResult(services, [{ marker: 'HBV_DNA', value: 63 }]);
    const captions = renderText({ sections: ['charts'] }).match(/HBV DNA \S+, log scale/g);
    expect(captions).toEqual(['HBV DNA IU/mL, log scale', 'HBV DNA copies/mL, log scale']);
  });
});

test('long findings are printed in full once, and never in part', () => {
  const findings = `Start. ${'Coarse texture. '.repeat(20)}End.`;
  storeExam(services, { findings });
  const text = renderText();
  expect(text).toContain(findings);
  expect(text.match(/Start\./g)).toHaveLength(1);
});

test('stopped medicines give way to current ones on page 1', () => {
  deleteMedicine(services, addMedicine(services, buildMedicineInput({ name: 'Adefovir' })));
  for (const name of 'BCDEFG') addMedicine(services, buildMedicineInput({ name }));
  const [summary, details] = renderText().split('Other stopped medicines');
  expect(summary).not.toContain('Adefovir');
  expect(details).toContain('Adefovir');
});

test('the caption of an attachment omits the exam type when the imaging list is off', () => {
  storeAttachment(services, null, {
    ownerType: 'imaging',
    ownerId: storeExam(services, { type: 'MRI' }),
  });
  expect(renderText({ sections: ['attachments'] })).toContain('1 14 Dec 2026 Imaging Image');
});
