import { FakeClock } from '../../test/fakes/fake-clock';

const TICK_INTERVAL_MS = 1000;

/** The clock either stands still or follows the computer's clock at an offset. */
export type ClockState = { frozenAt: number } | { offsetMs: number };

function getStateTime(state: ClockState): number {
  return 'frozenAt' in state ? state.frozenAt : Date.now() + state.offsetMs;
}

export class PreviewClock extends FakeClock {
  constructor(public state: ClockState) {
    super(getStateTime(state));
    if ('offsetMs' in state) {
      setInterval(() => this.setTime(getStateTime(this.state)), TICK_INTERVAL_MS);
    }
  }

  /** Jumps to `time`. A running clock runs on from there. */
  moveTo(time: number): void {
    this.state = 'frozenAt' in this.state ? { frozenAt: time } : { offsetMs: time - Date.now() };
    this.setTime(time);
  }
}
