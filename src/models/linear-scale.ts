import { nice, ticks } from 'd3-array';

type Interval = [start: number, end: number];

/** Maps `domain` onto `range`. A domain of zero length maps to the middle of the range. */
export function createLinearScale(domain: Interval, range: Interval): (value: number) => number {
  const domainLength = domain[1] - domain[0];
  return (value) => {
    const fraction = domainLength === 0 ? 0.5 : (value - domain[0]) / domainLength;
    return range[0] + fraction * (range[1] - range[0]);
  };
}

/** Returns a round limit at or above `maximum`, and about `tickCount` round values from 0 to it. */
export function createAxisFromZero(
  maximum: number,
  tickCount: number,
): { limit: number; tickValues: number[] } {
  const [, limit] = nice(0, maximum, tickCount);
  return { limit, tickValues: ticks(0, limit, tickCount) };
}
