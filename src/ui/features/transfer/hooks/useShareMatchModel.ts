import { strToU8 } from 'fflate';
import { useMemo, useState } from 'react';

import { buildGpx, GPX_MIME_TYPE } from '@data/export/gpx';
import { useAppSelector } from '@data/hooks';
import type { MatchDetail } from '@data/matches/matchQueries';
import { selectProfile } from '@data/preferences/preferencesSlice';
import { loadRecording } from '@data/recordings/loadRecording';
import { yieldToEventLoop } from '@data/workers/yieldToEventLoop';
import { buildHeatmap } from '@domain/report/pitchView';
import { useTrackState, type TrackState } from '@ui/features/matches';

import { useAppContext } from './useAppContext';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** `offPitch`: the route is not that of a game, and the player has not placed a pitch on it. */
export type HeatmapState =
  | Exclude<TrackState, { status: 'ready' }>
  | { status: 'offPitch' }
  | { status: 'ready'; isAdded: boolean; setIsAdded: (isAdded: boolean) => void };

interface ShareMatchModel {
  playerName: string;
  /** Null for an indoor match and for one without positions. */
  route: { heatmap: HeatmapState; gpxExport: AsyncAction } | null;
  /** Null unless the player has added the heatmap. */
  heatPaths: string[] | null;
}

export function useShareMatchModel({ match, effectivePitch }: MatchDetail): ShareMatchModel {
  const context = useAppContext();
  const playerName = useAppSelector(state => selectProfile(state)?.displayName ?? '');
  const [isAdded, setIsAdded] = useState(false);
  const hasRoute = !match.indoor && match.outdoorScore !== null;
  const track = useTrackState(hasRoute ? match : null);
  const report = track.status === 'ready' ? track.report : null;
  const pitch = effectivePitch ?? report?.fittedPitch;
  const { rotateSecondHalf } = match;

  const heatPaths = useMemo(
    () =>
      isAdded && report && pitch
        ? buildHeatmap(report, { pitch, period: 'full', rotateSecondHalf })
        : null,
    [isAdded, report, pitch, rotateSecondHalf],
  );

  const gpxExport = useAsyncAction(async () => {
    const recording = await loadRecording(context, match.id);
    await yieldToEventLoop();
    await context.gateways.share.shareFile({
      name: `mezzala-${match.startedAt.slice(0, 10)}.gpx`,
      mimeType: GPX_MIME_TYPE,
      chunks: [strToU8(buildGpx(recording, match))],
    });
  });

  function getHeatmapState(): HeatmapState {
    if (track.status !== 'ready') return track;
    return pitch ? { status: 'ready', isAdded, setIsAdded } : { status: 'offPitch' };
  }

  return {
    playerName,
    heatPaths,
    route: hasRoute ? { heatmap: getHeatmapState(), gpxExport } : null,
  };
}
