import type { Recording } from '@domain/types';

interface Pause {
  /** The playing time at which the pause began. */
  activeSec: number;
  durationSec: number;
}

/** The replay of `source`, a generated match without pauses. */
export interface ReplaySession {
  source: Recording;
  activeSec: number;
  pauses: Pause[];
  /** Null while recording. */
  currentPauseSec: number | null;
}

export function startSession(source: Recording): ReplaySession {
  return { source, activeSec: 0, pauses: [], currentPauseSec: null };
}

/** Advances the watch's clock. The playing time stops at the end of `source`. */
export function advanceSession(session: ReplaySession, durationSec: number): ReplaySession {
  const { source, activeSec, currentPauseSec } = session;
  if (currentPauseSec !== null) {
    return { ...session, currentPauseSec: currentPauseSec + durationSec };
  }
  return activeSec === source.elapsedSec
    ? session
    : { ...session, activeSec: Math.min(activeSec + durationSec, source.elapsedSec) };
}

/** As on a watch, a pause of this length ends the match where the pause began. */
export function isPauseExpired(session: ReplaySession): boolean {
  return (session.currentPauseSec ?? 0) >= 3 * 3600;
}

export function togglePause(session: ReplaySession): ReplaySession {
  const { activeSec, pauses, currentPauseSec } = session;
  if (currentPauseSec === null) {
    return { ...session, currentPauseSec: 0 };
  }
  const pause = { activeSec: Math.floor(activeSec), durationSec: Math.ceil(currentPauseSec) };
  return { ...session, pauses: [...pauses, pause], currentPauseSec: null };
}

/** The recording so far. It is dated to end at `nowMs`, because a replay outruns the real clock. */
export function buildRecording(session: ReplaySession, nowMs: number): Recording {
  const { source } = session;
  const activeSec = Math.floor(session.activeSec);
  const pauses = session.pauses.filter(pause => pause.activeSec < activeSec);

  function toElapsedSec(t: number): number {
    return pauses.reduce((sum, pause) => sum + (pause.activeSec < t ? pause.durationSec : 0), t);
  }

  function takeSamples<Sample extends { t: number }>(samples: Sample[]): Sample[] {
    return samples
      .filter(({ t }) => t <= activeSec)
      .map(sample => ({ ...sample, t: toElapsedSec(sample.t) }));
  }

  let pausedSec = 0;
  const elapsedSec = toElapsedSec(activeSec);
  return {
    ...source,
    startedAt: new Date((Math.floor(nowMs / 1000) - elapsedSec) * 1000).toISOString(),
    elapsedSec,
    pauses: pauses.map(pause => {
      const startSec = pause.activeSec + pausedSec;
      pausedSec += pause.durationSec;
      return { startSec, endSec: startSec + pause.durationSec };
    }),
    activeKcal: source.activeKcal && Math.round((source.activeKcal * activeSec) / source.elapsedSec),
    trackPoints: takeSamples(source.trackPoints),
    hrSamples: takeSamples(source.hrSamples),
  };
}
