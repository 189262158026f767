import type { ScreenshotCase } from '../screenshot-case';

export const cases: ScreenshotCase[] = [
  { name: 'first-launch', scenario: 'first-launch' },
  { name: 'launch-failed', scenario: 'empty', failure: 'open' },
];
