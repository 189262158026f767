import { mkdirSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import type { ReportOptions } from '@/models/report-options';
import { updateSettings } from '@/services/settings';

import { printReport } from '../test/support/print-report';
import { listSectionsExcept } from '../test/support/run-export';
import { createTestServices } from '../test/support/test-services';
import { seedScenario, type ScenarioName } from './scenarios/seed-scenario';
import { launchChromium } from './server/chromium';
import { createChromiumImageSource } from './server/chromium-platform';

const OUTPUT_DIRECTORY = join(__dirname, '../artifacts/reports');
const NOW = '2027-01-21 13:12';

const SAMPLES: { scenario: ScenarioName; options: Partial<ReportOptions> }[] = [
  { scenario: 'empty', options: { range: { from: '2026-07-22', to: '2027-01-21' } } },
  { scenario: 'typical', options: { range: { from: '2025-03-01', to: '2027-01-21' } } },
  // Its ten years hold more images than one report takes.
  { scenario: 'heavy', options: { sections: listSectionsExcept('attachments') } },
];

async function writeSampleReports(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await launchChromium();
  try {
    for (const { scenario, options } of SAMPLES) {
      const services = await createTestServices(NOW);
      await seedScenario(services, scenario, { getImage: createChromiumImageSource(browser) });
      await updateSettings(services, { patientLabel: 'Sample patient' });
      const path = join(OUTPUT_DIRECTORY, `${scenario}.pdf`);
      writeFileSync(path, await printReport(browser, services, options));
      console.log(relative('.', path));
    }
  } finally {
    await browser.close();
  }
}

void writeSampleReports();
