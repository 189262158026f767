import { clock } from '@/platform/expo/clock';

const callback = jest.fn();

beforeEach(() => {
  callback.mockClear();
  jest.useFakeTimers({ now: 1_000_000 });
});

test('a timer fires at its absolute time', () => {
  clock.setTimer(1_060_000, () => callback(clock.getTime()));
  jest.runAllTimers();
  expect(callback.mock.calls).toEqual([[1_060_000]]);
});

test('a cancelled timer does not fire', () => {
  const cancelTimer = clock.setTimer(1_060_000, callback);
  cancelTimer();
  jest.runAllTimers();
  expect(callback).not.toHaveBeenCalled();
});
