import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createOnboardedServices, renderApp, settleApp } from '../support/render-app';

// fflate cannot be observed here, because the fake printer loads it through pdf-lib.
const mockOnEvaluation = jest.fn();
jest.mock('unzipit', () => mockOnEvaluation());

test('the ZIP reader is evaluated when the import screen opens, not at launch', async () => {
  await renderApp(await createOnboardedServices(), '/settings');
  expect(mockOnEvaluation).not.toHaveBeenCalled();

  act(() => router.push('/backup/import'));
  await settleApp();

  expect(mockOnEvaluation).toHaveBeenCalled();
});
