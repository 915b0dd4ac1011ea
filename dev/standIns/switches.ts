import { createObservable, type Observable } from './observable';

export const DEFAULT_SWITCHES = {
  isLocationDenied: false,
  isHealthDenied: false,
  isGpsPoor: false,
  isPhoneUnreachable: false,
  isWatchAppMissing: false,
  isOffline: false,
  isDiskFull: false,
  isAdAvailable: false,
};

/** The simulated conditions of one device. Every stand-in reads them on each call. */
export type SwitchState = typeof DEFAULT_SWITCHES;

export type Switches = Observable<SwitchState>;

export function createSwitches(overrides: Partial<SwitchState> = {}): Switches {
  return createObservable({ ...DEFAULT_SWITCHES, ...overrides });
}
