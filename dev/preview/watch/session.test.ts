import { generateRecording } from '@dev/demo/generateRecording';

import { advanceSession, buildRecording, startSession, togglePause } from './session';

const NOW_MS = Date.parse('2026-10-15T12:00:00Z');
const source = generateRecording({ durationSec: 300, halfTimeSec: 0 });
const pausedSession = advanceSession(togglePause(advanceSession(startSession(source), 100)), 60);

test('stops at the end of the source', () => {
  const recording = buildRecording(advanceSession(startSession(source), 999), NOW_MS);
  expect(recording).toEqual({ ...source, startedAt: '2026-10-15T11:55:00.000Z' });
});

test('shifts the samples that follow a pause', () => {
  const recording = buildRecording(advanceSession(togglePause(pausedSession), 2), NOW_MS);
  expect(recording.pauses).toEqual([{ startSec: 100, endSec: 160 }]);
  expect(recording.trackPoints.slice(-3).map(({ t }) => t)).toEqual([100, 161, 162]);
});

test('ends where the pause began when it ends during a pause', () => {
  expect(buildRecording(pausedSession, NOW_MS)).toMatchObject({ elapsedSec: 100, pauses: [] });
});
