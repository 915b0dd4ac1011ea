/** One row of a device's file. Every field that the row lacks is null. */
export interface ActivitySample {
  timeMs: number | null;
  lat: number | null;
  lon: number | null;
  speedMs: number | null;
  courseDeg: number | null;
  hAccM: number | null;
  bpm: number | null;
}

export interface TimerEvent {
  timeMs: number;
  type: 'start' | 'stop';
}

/** The contents of a FIT, GPX or TCX file in the units of a recording. */
export interface Activity {
  samples: ActivitySample[];
  timerEvents: TimerEvent[];
  /** 0 when the file reports none. */
  activeKcal: number;
  utcOffsetMin: number | null;
  /** The sport in the device's own words. */
  deviceSport: string | null;
}

/** A computation that yields wherever its caller may let the event loop run. */
export type Steps<Result> = Generator<void, Result, void>;
