import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { createServices } from '@/services/create-services';
import type { Services } from '@/services/services';

import { AMERICAN_LOCALE } from '../../test/fakes/fake-device';
import { seedScenario } from '../scenarios/seed-scenario';
import { createBrowserPlatform, type BrowserPlatform } from '../stand-ins/browser-platform';
import { getSampleImage } from '../stand-ins/browser-sample-images';
import { PreviewClock } from '../stand-ins/preview-clock';
import { applyTextScale } from '../stand-ins/text-scale';
import { parseDateTime, parseLaunchOptions, type LaunchOptions } from './launch-options';
import { createPreviewHandle } from './preview-handle';
import { loadSnapshot, restoreSnapshot, startAutosave } from './snapshot';

/** Seeds through services of its own, so that the app then starts as a new process would. */
async function seedPlatform(platform: BrowserPlatform, options: LaunchOptions): Promise<void> {
  const { scenario = 'first-launch' } = options;
  const services = createServices(platform);
  await services.initialize();
  await seedScenario(services, scenario, { ...options, getImage: getSampleImage });
  await platform.notifier.cancelAll();
  platform.notifier.permission = scenario === 'first-launch' ? 'undetermined' : 'granted';
}

function applyDeviceOptions({ notifier, device }: BrowserPlatform, options: LaunchOptions): void {
  notifier.permission = options.permission ?? notifier.permission;
  notifier.promptAnswer = options.promptAnswer ?? notifier.promptAnswer;
  notifier.canScheduleExactly = options.canScheduleExactly ?? notifier.canScheduleExactly;
  if (options.region === 'US') device.localeSettings = AMERICAN_LOCALE;
  if (options.textScale !== undefined) applyTextScale(options.textScale);
}

/** Builds the services from a scenario or from the saved snapshot, and sets `window.preview`. */
export async function launchPreview(parameters: URLSearchParams): Promise<Services> {
  const options = parseLaunchOptions(parameters);
  const snapshot = options.scenario === undefined ? await loadSnapshot() : null;
  const clock = new PreviewClock(
    options.now === undefined
      ? (snapshot?.state.clock ?? { offsetMs: 0 })
      : { frozenAt: parseDateTime(options.now) },
  );
  const platform = createBrowserPlatform(await initSqlJs(), clock, snapshot?.state.databaseBytes);
  if (snapshot) restoreSnapshot(platform, snapshot);
  else await seedPlatform(platform, options);
  applyDeviceOptions(platform, options);

  const services = createServices(platform);
  window.preview = createPreviewHandle(platform, services);
  if (options.failure) window.preview.setFailure(options.failure, true);
  if (options.autosave ?? true) startAutosave(window.preview);
  return services;
}
