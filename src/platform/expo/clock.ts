import type { Clock } from '../clock';

export const clock: Clock = {
  getTime: () => new Date().getTime(),
  setTimer(fireAt, callback) {
    const timer = setTimeout(callback, Math.max(0, fireAt - clock.getTime()));
    return () => clearTimeout(timer);
  },
};
