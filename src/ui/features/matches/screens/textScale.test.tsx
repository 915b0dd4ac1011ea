import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { StatTileRow } from '@ui/shared/components';
import { createRecording } from '@test/factories/recording';
import { MATCH_ROW, renderMatchDetail } from '@test/matchScreens';
import { renderApp } from '@test/renderApp';

import { HeatLayer } from '../components/pitch/HeatLayer';

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
}

test.each([
  { fontScale: 1, expected: 1 },
  { fontScale: 2, expected: 0 },
])('a row has $expected thumbnails at font scale $fontScale', async ({ fontScale, expected }) => {
  setFontScale(fontScale);
  await renderApp({ recordings: [createRecording()] });

  await screen.findByRole('button', { name: MATCH_ROW });

  expect(screen.UNSAFE_queryAllByType(HeatLayer)).toHaveLength(expected);
});

test.each([
  { fontScale: 1, expected: 4 },
  { fontScale: 2, expected: 9 },
])('the tiles fill $expected rows at font scale $fontScale', async ({ fontScale, expected }) => {
  setFontScale(fontScale);

  await renderMatchDetail([createRecording()]);

  expect(screen.UNSAFE_getAllByType(StatTileRow)).toHaveLength(expected);
});
