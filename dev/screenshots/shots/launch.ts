import type { Shot } from '../shot';

export const shots: Shot[] = [
  { name: 'first-launch', scenario: 'first-launch' },
  { name: 'launch-failed', scenario: 'empty', failure: 'open' },
];
