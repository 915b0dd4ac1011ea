import { analyzeRecording } from '../analysis/analyzeRecording';
import type { Match, Recording } from '../types';
import { buildHeatPaths, THUMBNAIL_DETAIL } from './heatmap';
import { getHeatPoints } from './pitchView';
import { buildTrackLayout } from './trackLayout';

export type ThumbnailOptions = Pick<
  Match,
  'trim' | 'sport' | 'pitchAdjustment' | 'rotateSecondHalf'
>;

/** Returns the coarse full-match heat paths that the list stores, or null when there are none. */
export function buildThumbnail(recording: Recording, options: ThumbnailOptions): string[] | null {
  const { trim, sport, pitchAdjustment, rotateSecondHalf } = options;
  const layout = buildTrackLayout(recording, analyzeRecording(recording, { trim }), sport);
  const pitch = pitchAdjustment ?? layout.fittedPitch;
  if (pitch === null) {
    return null;
  }
  const points = getHeatPoints(layout, { pitch, period: 'full', rotateSecondHalf });
  const paths = buildHeatPaths(points, THUMBNAIL_DETAIL);
  return paths.length > 0 ? paths : null;
}
