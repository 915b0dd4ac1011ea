import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Recording } from '@domain/types';

import { createRecording, createRecordingId, createTrack, type Leg } from './factories/recording';
import { renderApp, type RenderAppOptions } from './renderApp';

/** Matches the label of a row on the Matches tab. */
export const MATCH_ROW = /(Football|Futsal) · \d+ min,/;

/** A recording of the given day in October 2026, with that day as the index of its id. */
export function createRecordingOn(day: number, overrides: Partial<Recording> = {}) {
  const startedAt = new Date(Date.UTC(2026, 9, day, 13)).toISOString();
  return createRecording({ id: createRecordingId(1000 + day), startedAt, ...overrides });
}

/** Twenty minutes at 10 km/h in a straight line. Two sprints score 55, and seven score 62. */
export function createSprintTrack(sprintCount: number) {
  const legs = Array.from({ length: 20 }, (_, minute): Leg[] => [
    { seconds: 30, speedKmh: 10 },
    { seconds: 3, speedKmh: minute < sprintCount ? 27 : 10 },
    { seconds: 27, speedKmh: 10 },
  ]);
  return createTrack(legs.flat());
}

export async function waitUntilLoaded() {
  await waitFor(() =>
    expect(screen.queryAllByRole('progressbar', { name: 'Loading' })).toEqual([]),
  );
}

/** Opens Match Detail and waits for the views of the recording. The default is the newest match. */
export async function openMatch(name: string | RegExp = MATCH_ROW) {
  fireEvent.press((await screen.findAllByRole('button', { name }))[0]);
  await screen.findByText('Delete match');
  await waitUntilLoaded();
}

/** Mounts the app with `recordings` and opens the last of them, which must be the newest. */
export async function renderMatchDetail(recordings: Recording[], options: RenderAppOptions = {}) {
  const app = await renderApp({ ...options, recordings });
  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: MATCH_ROW })).toHaveLength(recordings.length),
  );
  await openMatch();
  return app;
}

/** The texts of the accessible group that contains `label`, such as a tile, joined with `|`. */
export function getGroupText(label: string): string {
  let group = screen.getAllByText(label)[0];
  while (!group.props.accessible || String(group.type) !== 'View') group = group.parent!;
  return group
    .findAll(node => String(node.type) === 'Text' && !node.props['aria-hidden'])
    .map(node => node.children.join(''))
    .join('|');
}

/** Taps a chart `x` points from its left edge. */
export function tapChart(testID: string, x: number) {
  const area = screen.getByTestId(testID);
  fireEvent(area, 'responderGrant', { nativeEvent: { locationX: x, pageX: x, pageY: 0 } });
  fireEvent(area, 'responderRelease');
}
