import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { buildPhoto } from '../support/record-builders';
import {
  createOnboardedServices,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/render-app';
import { runJob } from '../support/run-job';
import type { TestServices } from '../support/test-services';
import { performEveryWrite, type ScreenDriver } from '../support/write-actions';

const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];

function createDriver({ files, mediaPicker, printer, sharer }: TestServices): ScreenDriver {
  return {
    pressButton: runJob,
    pressControl,
    typeText,
    pickValue,
    closeSheet: () => pressButton('Close sheet'),
    async assertShown(text) {
      const [element] = [...screen.queryAllByText(text), ...screen.queryAllByLabelText(text)];
      if (!element) throw new Error(`No element has the text or label ${text}.`);
    },
    async assertSwitch(name, isOn) {
      expect(screen.getByRole('switch', { name, checked: isOn })).toBeOnTheScreen();
    },
    queuePhoto: async () => mediaPicker.queueFiles(buildPhoto()),
    async sharePdf() {
      await runJob('Generate PDF');
      await runJob('Share PDF');
      expect(sharer.sharedFiles.at(-1)?.mimeType).toBe('application/pdf');
      return printer.jobs.at(-1)?.html.replace(/(<[^>]*>|\s)+/g, ' ') ?? '';
    },
    async exportBackup() {
      await runJob('Export back-up');
      const bytes = files.getContent(sharer.sharedFiles.at(-1)?.uri ?? '');
      return async () => {
        mediaPicker.queueFiles({ name: 'backup.zip', bytes });
        await runJob('Choose a file');
      };
    },
  };
}

test('acceptance check 12: offline, every create, edit and delete succeeds without a request', async () => {
  const services = await createOnboardedServices('2027-01-21 13:12');
  const sendRequest = jest.fn(() => {
    throw new TypeError('Network request failed');
  });
  for (const name of NETWORK_API_NAMES)
    Object.defineProperty(globalThis, name, { value: sendRequest });
  onlineManager.setOnline(false);
  await renderApp(services);

  await performEveryWrite(createDriver(services));

  expect(sendRequest).not.toHaveBeenCalled();
  expect(services.logger.entries).toEqual([]);
});
