import { screen } from '@testing-library/react-native';

import { pressButton, settleApp } from './render-app';

/** Presses the button, and waits until the job that it starts, if any, has ended. */
export async function runJob(buttonName: string | RegExp): Promise<void> {
  await pressButton(buttonName);
  while (screen.queryByRole('progressbar')) await settleApp();
  await settleApp();
}
