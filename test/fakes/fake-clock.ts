import type { Clock } from '@/platform/clock';

interface Timer {
  fireAt: number;
  callback: () => void;
}

export class FakeClock implements Clock {
  private timers = new Set<Timer>();

  constructor(private time: number) {}

  getTime(): number {
    return this.time;
  }

  setTimer(fireAt: number, callback: () => void): () => void {
    const timer = { fireAt, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Jumps to `time`, forward or back, and runs the timers that are due, earliest first. */
  setTime(time: number): void {
    this.time = time;
    const dueTimers = [...this.timers].filter((timer) => timer.fireAt <= time);
    for (const timer of dueTimers.sort((first, second) => first.fireAt - second.fireAt)) {
      if (this.timers.delete(timer)) timer.callback();
    }
  }
}
