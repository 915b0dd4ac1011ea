import type { Clock } from '@data/gateways';

export const TEST_NOW = '2026-10-15T12:00:00.000Z';

export interface FakeClock extends Clock {
  setTime(instant: string | number): void;
  advanceTime(durationMs: number): void;
}

/** A clock that moves only on request. It does not run timers. */
export function createFakeClock(initialInstant: string | number = TEST_NOW): FakeClock {
  let nowMs = new Date(initialInstant).getTime();
  return {
    now: () => nowMs,
    setTime(instant) {
      nowMs = new Date(instant).getTime();
    },
    advanceTime(durationMs) {
      nowMs += durationMs;
    },
  };
}
