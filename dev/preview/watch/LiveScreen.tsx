import { useMemo, useState, type ReactElement } from 'react';

import { analyzeRecording } from '@domain/analysis/analyzeRecording';
import { KMH_PER_MS } from '@domain/math';
import { formatClock, formatDistanceKm, formatSpeedKmh } from '@ui/shared/format';

import { Glyph } from '../panel/controls';
import { buildRecording, type ReplaySession } from './session';

const MISSING_VALUE = '--';

interface LiveScreenProps {
  session: ReplaySession;
  onTogglePause(): void;
  onEnd(): void;
}

export function LiveScreen({ session, onTogglePause, onEnd }: LiveScreenProps): ReactElement {
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const { figures, speedMs, bpm } = useMemo(() => {
    const recording = buildRecording(session, 0);
    return {
      figures: analyzeRecording(recording).figures,
      speedMs: recording.trackPoints.at(-1)?.speedMs ?? null,
      bpm: recording.hrSamples.at(-1)?.bpm,
    };
  }, [session]);
  const isPaused = session.currentPauseSec !== null;
  const isFullTime = session.activeSec === session.source.elapsedSec;
  const isMoving = speedMs !== null && !isPaused && !isFullTime;

  if (isConfirmingEnd) {
    return (
      <>
        <p className="watch-message">End the match?</p>
        <div className="watch-actions">
          <button className="neutral" onClick={() => setIsConfirmingEnd(false)}>Cancel</button>
          <button className="destructive" onClick={onEnd}>End match</button>
        </div>
      </>
    );
  }

  return (
    <>
      <div className="watch-row">
        <span className={isPaused ? 'watch-timer paused' : 'watch-timer'} role="timer">
          {formatClock(figures.durationSec)}
        </span>
        {(isPaused || isFullTime) && <small>{isPaused ? 'Paused' : 'Full time'}</small>}
      </div>
      <span className="watch-figure large">
        {speedMs === null ? MISSING_VALUE : formatDistanceKm(figures.distanceM)} <small>km</small>
      </span>
      <div className="watch-row">
        <span className="watch-figure">
          {isMoving ? formatSpeedKmh(speedMs * KMH_PER_MS) : MISSING_VALUE} <small>km/h</small>
        </span>
        <span className="watch-figure">
          {bpm ?? MISSING_VALUE} <Glyph name="heart" className="heart" />
        </span>
      </div>
      <div className="watch-actions">
        <button className="neutral" onClick={onTogglePause}>{isPaused ? 'Resume' : 'Pause'}</button>
        <button className="destructive" onClick={() => setIsConfirmingEnd(true)}>End</button>
      </div>
    </>
  );
}
