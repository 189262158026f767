import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

test('the notice comes before the permission request', async () => {
  const services = await createTestServices();
  services.notifier.permission = 'undetermined';
  await renderApp(services);
  expect(screen.getByText('Not medical advice')).toBeOnTheScreen();
  expect(services.notifier.permission).toBe('undetermined');

  await pressButton('I understand');

  expect(services.notifier.permission).toBe('granted');
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});
