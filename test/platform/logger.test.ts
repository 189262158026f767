import { logger } from '@/platform/expo/logger';

test.each([
  [new TypeError('Failed to insert Entecavir'), 'saveMedicine failed with TypeError'],
  ['Entecavir', 'saveMedicine failed with string'],
])('only the operation and the type of %p are logged', (error, expectedLine) => {
  const logLine = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  logger.logError('saveMedicine', error);
  expect(logLine).toHaveBeenLastCalledWith(expectedLine);
});
