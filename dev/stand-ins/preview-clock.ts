import type { Clock } from '@/platform/clock';

import { FakeClock } from '../../test/fakes/fake-clock';

const TICK_INTERVAL_MS = 1000;

/** The clock either stands still or follows the computer's clock at an offset. */
export type ClockState = { frozenAt: number } | { offsetMs: number };

function getStateTime(state: ClockState): number {
  return 'frozenAt' in state ? state.frozenAt : Date.now() + state.offsetMs;
}

export class PreviewClock extends FakeClock {
  /** While true, the app's timers do not fire, as in a suspended app. */
  isAppSuspended = false;
  /** The same time for the operating system, whose timers always fire. */
  readonly systemClock: Clock = {
    getTime: () => this.getTime(),
    setTimer: (fireAt, callback) => super.setTimer(fireAt, callback),
  };

  constructor(public state: ClockState) {
    super(getStateTime(state));
    if ('offsetMs' in state) {
      setInterval(() => this.setTime(getStateTime(this.state)), TICK_INTERVAL_MS);
    }
  }

  override setTimer(fireAt: number, callback: () => void): () => void {
    return super.setTimer(fireAt, () => {
      if (!this.isAppSuspended) callback();
    });
  }

  /** Jumps to `time`. A running clock runs on from there. */
  moveTo(time: number): void {
    this.state = 'frozenAt' in this.state ? { frozenAt: time } : { offsetMs: time - Date.now() };
    this.setTime(time);
  }
}
