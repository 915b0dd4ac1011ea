import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import type { Recording } from '@domain/types';
import {
  createLapTrack,
  createRecording,
  createTrack,
  createTrackPoint,
} from '@test/factories/recording';
import { openMatch, waitUntilLoaded } from '@test/matchScreens';
import { pressButton, renderApp } from '@test/renderApp';

const RECORDINGS: Record<string, Partial<Recording>> = {
  'no duration': { elapsedSec: 0, trackPoints: [], hrSamples: [] },
  'no sample': { trackPoints: [], hrSamples: [], activeKcal: null },
  'one point': { elapsedSec: 1, trackPoints: [createTrackPoint(0)] },
  'a fixed position': { trackPoints: createTrack([{ seconds: 1200, speedKmh: 0 }]) },
  'unsorted points': { trackPoints: createLapTrack(1200).reverse() },
  'only a pause': { pauses: [{ startSec: 0, endSec: 1200 }] },
  'no position in the second half': {
    pauses: [{ startSec: 540, endSec: 660 }],
    trackPoints: createLapTrack(500),
  },
};

function expectFiniteValues() {
  const values = screen.root
    .findAll(node => typeof node.type === 'string')
    .flatMap(({ props: { d, cx, cy, minX, vbWidth, 'aria-label': label, style }, children }) => [
      ...[d, cx, cy, minX, vbWidth, label],
      ...Object.values(StyleSheet.flatten(style) ?? {}),
      ...children,
    ])
    .filter(value => typeof value === 'string' || typeof value === 'number');
  expect(values.filter(value => /NaN|Infinity|undefined|\{\{/.test(String(value)))).toEqual([]);
}

test.each(Object.entries(RECORDINGS))('%s shows no NaN on any screen', async (_, overrides) => {
  await renderApp({ recordings: [createRecording(overrides)] });
  await openMatch();
  expectFiniteValues();
  for (const name of ['2nd half', 'Sprints', 'Route']) {
    screen.queryAllByRole('radio', { name }).forEach(radio => fireEvent.press(radio));
    expectFiniteValues();
  }

  for (const name of [/Halves and zones/, /How it’s measured/, /Trim/]) {
    if (!screen.queryByRole('button', { name })) continue;
    await pressButton(name);
    await waitFor(() => expect(screen.queryByText('Delete match')).toBeNull());
    await waitUntilLoaded();
    expectFiniteValues();
    await pressButton('Back');
    await screen.findByText('Delete match');
  }
});
