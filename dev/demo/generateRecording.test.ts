import { analyzeRecording } from '@domain/analysis/analyzeRecording';
import { parseRecording } from '@domain/recording/parseRecording';
import { GENDERS, type TrackPoint } from '@domain/types';

import { generateRecording, VENUES } from './generateRecording';
import { generateSeason } from './season';

const NOW_MS = Date.parse('2026-10-15T00:30:00Z');

function calculateMeanLon(points: TrackPoint[]) {
  return points.reduce((sum, point) => sum + point.lon, 0) / points.length;
}

describe('generateRecording', () => {
  test('repeats its samples for the same seed only', () => {
    const [first, second, third] = [1, 1, 2].map(
      seed => generateRecording({ seed, durationSec: 120 }).trackPoints,
    );
    expect(second).toEqual(first);
    expect(third).not.toEqual(first);
  });

  test('writes a valid recording at the precision of the format', () => {
    const recording = generateRecording({ durationSec: 600 });
    expect(parseRecording(recording)).toEqual(recording);
  });

  test('changes ends at half-time', () => {
    const venue = { ...VENUES.home, bearingDeg: 90 };
    const { trackPoints, pauses } = generateRecording({ role: 'striker', venue });
    const firstHalf = trackPoints.filter(({ t }) => t <= pauses[0].startSec);
    const secondHalf = trackPoints.filter(({ t }) => t >= pauses[0].endSec);
    expect(calculateMeanLon(firstHalf)).toBeGreaterThan(venue.lon);
    expect(calculateMeanLon(secondHalf)).toBeLessThan(venue.lon);
  });

  test.each([
    ['good', null],
    ['poor', 'poorAccuracy'],
    ['none', 'noPositions'],
  ] as const)('a %s GPS signal gives the indoor reason %s', (gpsSignal, expectedReason) => {
    const recording = generateRecording({ gpsSignal, durationSec: 1200 });
    expect(analyzeRecording(recording).figures.indoorReason).toBe(expectedReason);
  });
});

describe.each(GENDERS)('generateSeason for a %s player', gender => {
  const season = generateSeason({ nowMs: NOW_MS, gender });
  const footballFigures = season
    .filter(recording => recording.sport === 'football')
    .map(recording => analyzeRecording(recording).figures);

  test.each([
    ['distanceM', 6000, 11_000],
    ['topSpeedKmh', 22, 34],
    ['sprintCount', 3, 30],
    ['directionChanges', 80, 420],
    ['avgHr', 135, 170],
    ['outdoorScore', 50, 90],
  ] as const)('keeps %s of football matches from %d to %d', (metric, min, max) => {
    const values = footballFigures.map(figures => figures[metric]!);
    expect(Math.min(...values)).toBeGreaterThanOrEqual(min);
    expect(Math.max(...values)).toBeLessThanOrEqual(max);
  });

  test('ends before the current time', () => {
    expect(Date.parse(footballFigures.at(-1)!.endedAt)).toBeLessThan(NOW_MS);
  });
});
