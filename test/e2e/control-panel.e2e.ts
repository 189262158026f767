import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Frame, Page } from 'playwright-core';

import type { AppOptions } from '../../dev/harness/harness';
import { getHarness } from './support/test-app';

async function runDesktop(options: AppOptions, run: (page: Page) => Promise<void>): Promise<void> {
  const harness = await getHarness();
  const page = await harness.browser.newPage({ viewport: { width: 1280, height: 900 } });
  try {
    await page.goto(harness.getLaunchUrl({ autosave: true, ...options }));
    await page.getByRole('heading', { name: 'Clock' }).waitFor();
    await run(page);
  } finally {
    await page.close();
  }
}

function getAppFrame(page: Page): Frame {
  const [frame] = page.mainFrame().childFrames();
  assert.ok(frame);
  return frame;
}

function countRows(page: Page, tableAndCondition: string): Promise<unknown> {
  return getAppFrame(page).evaluate(async (sql) => {
    const { services, waitUntilIdle } = window.preview;
    await services.initialize();
    await waitUntilIdle();
    return services.getDatabase().connection.executeQuery(sql).rows[0]?.[0];
  }, `select count(*) from ${tableAndCondition}`);
}

void test('a wide window runs the app at the width of a phone', () =>
  runDesktop({}, async (page) => {
    assert.equal(await getAppFrame(page).evaluate(() => innerWidth), 390);
  }));

void test('the panel loads sample data', () =>
  runDesktop({}, async (page) => {
    await page.getByRole('button', { name: 'Typical' }).click();
    await page.getByText('60 scheduled').waitFor();
    assert.equal(await countRows(page, 'lab_results'), 6);
  }));

void test('the Taken button of a fired notification marks its dose', () =>
  runDesktop({ scenario: 'typical', now: '2027-01-21T07:00' }, async (page) => {
    await page.getByRole('button', { name: 'Next reminder' }).click();
    await page.getByRole('button', { name: 'Taken', exact: true }).click();
    await page.getByText('0 in the tray').waitFor();
    assert.equal(
      await countRows(page, "doses where dose_date = '2027-01-21' and state = 'taken'"),
      1,
    );
  }));

void test('a reload keeps the records, the attachments and the moved clock', () =>
  runDesktop({ scenario: 'typical' }, async (page) => {
    await page.getByRole('button', { name: '+1 day' }).click();
    await getAppFrame(page).evaluate(() => window.preview.saveSnapshot());
    await page.reload();

    assert.equal(await page.getByLabel('Date and time').inputValue(), '2027-01-22T13:12');
    assert.equal(await countRows(page, 'attachments'), 6);
    const fileUris = await getAppFrame(page).evaluate(() => {
      const { files } = window.preview.platform;
      return files.listFileUris(files.attachmentDirectory);
    });
    assert.equal(fileUris.length, 11);
  }));
