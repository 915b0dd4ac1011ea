import { useEffect, useEffectEvent, useState } from 'react';

import { generateRecording } from '@dev/demo/generateRecording';
import type { Gender, Recording, Sport } from '@domain/types';

import type { PreviewGateways } from '../phone/createPreviewGateways';
import { advanceSession, buildRecording, isPauseExpired, startSession, togglePause, type ReplaySession } from './session';

const TICK_INTERVAL_MS = 250;

export interface ReplayOptions {
  durationMin: number;
  /** Simulated seconds per real second. */
  speedFactor: number;
}

type WatchState =
  | { screen: 'start' }
  | { screen: 'live'; session: ReplaySession }
  | { screen: 'summary'; recording: Recording };

export interface WatchSimulatorModel {
  state: WatchState;
  startMatch(sport: Sport, gender: Gender): void;
  toggleMatchPause(): void;
  endMatch(): void;
  closeSummary(): void;
}

export function useWatchSimulator(
  { switches, watch }: PreviewGateways,
  { durationMin, speedFactor }: ReplayOptions,
): WatchSimulatorModel {
  const [state, setState] = useState<WatchState>({ screen: 'start' });

  function updateSession(update: (session: ReplaySession) => ReplaySession): void {
    setState(current =>
      current.screen === 'live' ? { ...current, session: update(current.session) } : current,
    );
  }

  function startMatch(sport: Sport, gender: Gender): void {
    const { isGpsPoor, isHealthDenied, isLocationDenied } = switches.getState();
    const source = generateRecording({
      seed: Date.now(),
      sport,
      gender,
      intensity: 0.7,
      durationSec: durationMin * 60,
      halfTimeSec: 0,
      utcOffsetMin: 0 - new Date().getTimezoneOffset(),
      gpsSignal: isGpsPoor ? 'poor' : 'good',
      locationGranted: !isLocationDenied,
      healthGranted: !isHealthDenied,
    });
    setState({ screen: 'live', session: startSession(source) });
  }

  function endMatch(): void {
    if (state.screen === 'live') {
      const recording = buildRecording(state.session, Date.now());
      watch.deliverRecording(recording);
      setState({ screen: 'summary', recording });
    }
  }

  const advanceClock = useEffectEvent(() => {
    if (state.screen === 'live' && isPauseExpired(state.session)) {
      endMatch();
    } else {
      updateSession(session => advanceSession(session, (speedFactor * TICK_INTERVAL_MS) / 1000));
    }
  });

  useEffect(() => {
    const timer = setInterval(() => advanceClock(), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return {
    state,
    startMatch,
    endMatch,
    toggleMatchPause: () => updateSession(togglePause),
    closeSummary: () => setState({ screen: 'start' }),
  };
}
