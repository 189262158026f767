import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import type { Browser } from 'playwright-core';

import { createFormatter } from '@/models/formatter';
import { REPORT_SECTIONS, type ReportOptions, type ReportSection } from '@/models/report-options';
import { addMedicine } from '@/services/medicines';
import { updateSettings } from '@/services/settings';
import { listLabResults } from '@/storage/lab-repository';

import { seedScenario } from '../../dev/scenarios/seed-scenario';
import { launchChromium } from '../../dev/server/chromium';
import { createChromiumImageSource } from '../../dev/server/chromium-platform';
import { AMERICAN_LOCALE, BRITISH_LOCALE } from '../fakes/fake-device';
import { buildMedicineInput } from '../support/medicine-builders';
import { printReport } from '../support/print-report';
import { storeAttachment, storeExam, storeLabResult } from '../support/report-records';
import { listSectionsExcept } from '../support/run-export';
import { createTestServices, type TestServices } from '../support/test-services';
import { joinPageTexts, readPdfPages, type PdfPage } from './support/read-pdf';
import {
  assertCleanLayout,
  assertFooters,
  assertNoStrandedHeading,
} from './support/report-assertions';

let browser: Browser;

before(async () => {
  browser = await launchChromium();
});
after(() => browser.close());

async function printPages(
  services: TestServices,
  options?: Partial<ReportOptions>,
): Promise<PdfPage[]> {
  return readPdfPages(await printReport(browser, services, options));
}

test('a report without records is one page', async () => {
  const pages = await printPages(await createTestServices());
  assert.equal(pages.length, 1);
  assertFooters(pages);
});

for (const locale of [BRITISH_LOCALE, AMERICAN_LOCALE]) {
  describe(`ten years of heavy data in region ${locale.regionCode}`, () => {
    let services: TestServices;
    let pages: PdfPage[];

    before(async () => {
      services = await createTestServices();
      services.device.localeSettings = locale;
      await seedScenario(services, 'heavy');
      pages = await printPages(services, { sections: listSectionsExcept('attachments') });
    });

    test('each of 120 lab results appears once in the lab table, on one page with its lab', () => {
      const results = listLabResults(services.getDatabase());
      const { formatDate } = createFormatter(locale);
      const labTable = /All lab results(.*)Marker charts/.exec(joinPageTexts(pages))?.[1] ?? '';
      const rows = labTable.match(/(\d+ \w{3}|\w{3} \d+,) \d{4} (City Hospital|Riverside Lab)/g);
      assert.equal(results.length, 120);
      assert.deepEqual(
        rows,
        results.map(({ date, labName }) => `${formatDate(date)} ${labName}`),
      );
    });

    test('each page of the lab table has the column headings', () => {
      const tablePages = pages.filter(({ text }) => /City Hospital|Riverside Lab/.test(text));
      assert.ok(tablePages.length > 1);
      for (const { text } of tablePages) assert.match(text, /Date and lab HBV DNA IU\/mL/);
    });

    test('page 1 holds the whole summary with six medicines', () => {
      assert.match(
        pages[0]?.text ?? '',
        /Adherence.*Ursodiol.*Latest lab results.*log scale.*Latest imaging.*Elastography/,
      );
      assert.match(pages[1]?.text ?? '', /^Doses day by day/);
    });

    test('every page has its footer', () => assertFooters(pages));
    test('no page is blank and no text is clipped or overlaps', () => assertCleanLayout(pages));
    test('no page ends with a heading', () => assertNoStrandedHeading(pages));
  });
}

describe('typical data', () => {
  /** Text that only the section prints. */
  const SECTION_PATTERNS: Record<ReportSection, RegExp[]> = {
    medicines: [/Entecavir/, /Ursodiol/, /capsule/, /Paused/],
    adherence: [/Adherence/, /of [\d,]+ doses/, /Missed/, /day by day/, /tracking began/],
    labs: [/City Hospital/, /2,500,000/, /7–40/, /Before starting treatment/],
    charts: [/log scale/, /reference range shaded/],
    imaging: [/6\.4 kPa/, /Ultrasound/, /focal lesion/],
    attachments: [/Attachment/, /Right lobe/, /lab-report\.pdf/, /Virology/],
  };
  let services: TestServices;

  before(async () => {
    services = await createTestServices();
    await seedScenario(services, 'typical', { getImage: createChromiumImageSource(browser) });
  });

  test('pages of images and attached PDFs have the footer too', async () => {
    const pages = await printPages(services);
    assert.match(joinPageTexts(pages), /Attachment 3 · Ultrasound · 18 Jul 2026 Right lobe/);
    assertFooters(pages);
  });

  for (const excluded of REPORT_SECTIONS) {
    test(`turning off ${excluded} removes its data, and no other, from the whole document`, async () => {
      const text = joinPageTexts(
        await printPages(services, { sections: listSectionsExcept(excluded) }),
      );
      for (const section of REPORT_SECTIONS) {
        const assertPattern = section === excluded ? assert.doesNotMatch : assert.match;
        for (const pattern of SECTION_PATTERNS[section]) assertPattern(text, pattern);
      }
    });
  }
});

describe('unusual text', () => {
  const TEXTS = {
    'a 60-character name without spaces': 'W'.repeat(60),
    'HTML markup': '<b>x</b><img src=x></td></table>&amp; "$&"',
    // pdf.js ignores ActualText, so it misreads a character that shares a glyph with a radical.
    Chinese: '肝脏未发现占位性病变',
    Vietnamese: 'Bệnh viện Chợ Rẫy, Nguyễn Thị Hường',
    Cyrillic: 'Энтекавир, печень без очаговых изменений',
  };
  const LONG_FINDINGS = Array.from({ length: 250 }, (_, index) => `word${index + 100} `).join('');
  const removeSpaces = (text: string): string => text.normalize('NFKC').replace(/\s/g, '');
  let pages: PdfPage[];

  before(async () => {
    const services = await createTestServices();
    const { bytes } = await createChromiumImageSource(browser)('labSheet', 400);
    await updateSettings(services, { patientLabel: 'W'.repeat(80) });
    for (const text of Object.values(TEXTS)) {
      const times = ['06:00', '09:00', '12:00', '15:00', '18:00', '21:00'];
      addMedicine(services, buildMedicineInput({ name: text, times }));
      const ownerId = storeLabResult(
        services,
        [
          {
            marker: 'HBV_DNA',
            value: 0,
            belowDetection: true,
            comparator: '<',
            enteredText: '<20',
          },
          { marker: 'AFP', value: 100_000, refLow: 0.5, refHigh: 7 },
        ],
        { labName: text, notes: text },
      );
      storeExam(services, { findings: text });
      storeAttachment(services, bytes, {
        ownerType: 'lab',
        ownerId,
        caption: text,
        originalName: text,
      });
    }
    storeExam(services, { type: 'CT', findings: LONG_FINDINGS });
    pages = await printPages(services);
  });

  for (const [description, text] of Object.entries(TEXTS)) {
    test(`${description} prints as text in each field`, () => {
      const document = removeSpaces(joinPageTexts(pages));
      const prefixes = ['14Dec2026', 'Ultrasound', 'Labresult·', 'Image·'];
      assert.ok(document.includes(`${removeSpaces(text)}0.5mg`), 'The medicine name is missing.');
      for (const prefix of prefixes) {
        assert.ok(
          document.includes(prefix + removeSpaces(text)),
          `The text after "${prefix}" is missing.`,
        );
      }
    });
  }

  test('2,000 characters of findings print in full', () => {
    assert.equal(LONG_FINDINGS.length, 2000);
    assert.ok(joinPageTexts(pages).includes(LONG_FINDINGS.trim()));
  });

  test('<20 prints as the lab wrote it', () =>
    assert.match(pages[0]?.text ?? '', /HBV DNA <20 IU\/mL/));
  test('no text is clipped or overlaps', () => assertCleanLayout(pages));
});
