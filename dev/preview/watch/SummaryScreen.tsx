import { useMemo, type ReactElement } from 'react';

import { analyzeRecording } from '@domain/analysis/analyzeRecording';
import { selectEnergyScore } from '@domain/energyScore';
import { isInitiallyIndoor } from '@domain/indoor';
import type { MatchFigures, Recording } from '@domain/types';
import { formatClock, formatDistanceKm, formatSpeedKmh } from '@ui/shared/format';

import { Glyph } from '../panel/controls';

interface SummaryScreenProps {
  recording: Recording;
  /** True until the phone acknowledges the match. */
  isQueued: boolean;
  onDone(): void;
}

function listTotals(figures: MatchFigures): Record<string, string | number | null> {
  return isInitiallyIndoor(figures)
    ? { 'avg bpm': figures.avgHr, 'max bpm': figures.maxHr, kcal: figures.activeKcal }
    : {
        km: formatDistanceKm(figures.distanceM),
        'km/h': formatSpeedKmh(figures.topSpeedKmh),
        [figures.sprintCount === 1 ? 'sprint' : 'sprints']: figures.sprintCount,
      };
}

export function SummaryScreen({ recording, isQueued, onDone }: SummaryScreenProps): ReactElement {
  const { figures } = useMemo(() => analyzeRecording(recording), [recording]);
  const isIndoor = isInitiallyIndoor(figures);
  const score = selectEnergyScore(figures, isIndoor);
  return (
    <>
      <div className="watch-totals">
        <svg viewBox="0 0 100 100" role="img" aria-label={score === null ? 'No score' : `Energy score ${score}`}>
          <circle cx="50" cy="50" r="44" />
          {score ? <circle className="arc" cx="50" cy="50" r="44" pathLength="100" strokeDasharray={`${score} 100`} /> : null}
          <text x="50" y="65">{score ?? '--'}</text>
        </svg>
        <div>
          {Object.entries(listTotals(figures)).map(([unit, value]) => (
            <div key={unit} className="watch-figure small">
              {value ?? '--'} <small>{unit}</small>
            </div>
          ))}
        </div>
      </div>
      <p className="watch-note">
        {formatClock(figures.durationSec)} played{isIndoor && score !== null && ' · Indoor estimate'}
        <br />
        {isQueued ? (
          'Saved. Sends when your phone is near'
        ) : (
          <>
            <Glyph name="check-circle" className="good" /> Sent to your phone
          </>
        )}
      </p>
      <div className="watch-actions">
        <button onClick={onDone}>Done</button>
      </div>
    </>
  );
}
