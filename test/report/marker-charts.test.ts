import type { LabValue } from '@/models/lab-result';
import { renderReportDocument } from '@/report/report-document';
import { saveLabResult } from '@/services/lab-results';
import { gatherReportData } from '@/services/report/gather-report-data';

import { britishFormatter, buildLabResult, buildLabValue } from '../support/record-builders';
import { buildReportOptions } from '../support/run-export';
import { createTestServices } from '../support/test-services';

/** Saves one result a year, and returns the heights of the points of each chart in the report. */
async function listPointHeights(...labValues: LabValue[]): Promise<number[][]> {
  const services = await createTestServices();
  labValues.forEach((labValue, index) => {
    saveLabResult(services, buildLabResult(`202${index}-06-01`, [labValue]));
  });
  const data = gatherReportData(services, buildReportOptions());
  const charts = renderReportDocument(data, [], britishFormatter).split('class="chart"').slice(1);
  return charts.map((chart) =>
    [...chart.matchAll(/<circle[^>]*\scy="([\d.]+)"/g)].map(([, y]) => Number(y)),
  );
}

test('bilirubin of 1.0 mg/dL followed by 17.1 µmol/L charts as a flat line', async () => {
  const [heights] = await listPointHeights(
    buildLabValue('TBIL', 1, { unit: 'mg/dL' }),
    buildLabValue('TBIL', 17.1),
  );
  expect(heights).toHaveLength(2);
  expect(heights?.[1]).toBe(heights?.[0]);
});

test('HBV DNA in copies/mL never joins the IU/mL line', async () => {
  const charts = await listPointHeights(
    buildLabValue('HBV_DNA', 9000),
    buildLabValue('HBV_DNA', 5000, { unit: 'copies/mL' }),
    buildLabValue('HBV_DNA', 2, { unit: 'log IU/mL' }),
  );
  expect(charts.map((heights) => heights.length)).toEqual([2, 1]);
});
