import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';

import { AppText } from './AppText';

afterEach(() => jest.restoreAllMocks());

test.each([
  { os: 'ios', fontScale: 2, isFitted: false, expected: 21 },
  { os: 'ios', fontScale: 1, isFitted: true, expected: undefined },
  { os: 'android', fontScale: 1, isFitted: false, expected: 21 },
  { os: 'android', fontScale: 2, isFitted: false, expected: undefined },
] as const)(
  'lineHeight is $expected on $os at font scale $fontScale with adjustsFontSizeToFit $isFitted',
  ({ os, fontScale, isFitted, expected }) => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
    render(<AppText adjustsFontSizeToFit={isFitted}>Heatmap</AppText>);
    expect(StyleSheet.flatten(screen.getByText('Heatmap').props.style).lineHeight).toBe(expected);
  },
);
