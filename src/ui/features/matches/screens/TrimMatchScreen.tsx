import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import {
  AppText,
  Banner,
  Card,
  ConfirmSheet,
  Divider,
  Screen,
  ScreenHeader,
  screenStyles,
} from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';

import { EditorFooter } from '../components/EditorFooter';
import { FigureRow } from '../components/FigureRow';
import { PinnedArea } from '../components/PinnedArea';
import { TrimChart } from '../components/trim/TrimChart';
import { TrimControls } from '../components/trim/TrimControls';
import { UnavailableScreen } from '../components/UnavailableScreen';
import { useMatchWithTrackState, type MatchWithTrack } from '../hooks/useMatchState';
import { useMatchText } from '../hooks/useMatchText';
import { useTrimModel } from '../hooks/useTrimModel';
import { readMetric } from '../metricFormat';

const OUTDOOR_METRICS = ['energyScore', 'durationSec', 'distanceM', 'sprintCount'] as const;
const INDOOR_METRICS = ['energyScore', 'durationSec', 'avgHr', 'activeKcal'] as const;

/** From this height, at the default text size, the chart stays in view while the controls scroll. */
const MIN_PINNING_HEIGHT = 700;

function TrimEditor(source: MatchWithTrack): ReactElement {
  const t = useMatchText();
  const { match, recording } = source;
  const model = useTrimModel(source);
  const readings = (match.indoor ? INDOOR_METRICS : OUTDOOR_METRICS).map(metric =>
    readMetric(model.preview, match, metric, t),
  );
  const { height, fontScale } = useWindowDimensions();
  const isPinned = height / fontScale >= MIN_PINNING_HEIGHT;
  const chartCard = (
    <Card>
      <TrimChart
        recording={recording}
        indoor={match.indoor}
        handles={model.handles}
        onMoveHandle={model.setHandleTime}
      />
      <Divider />
      <FigureRow readings={readings} />
    </Card>
  );
  return (
    <Screen
      hasOwnList
      header={<ScreenHeader title={t('trim.title')} subtitle={t('trim.subtitle')} />}
      footer={
        <>
          {model.error && <Banner tone="danger" icon="alert-circle-outline" title={model.error} />}
          <EditorFooter
            canReset={model.isTrimmed}
            canSave={model.hasChanges && model.error === null}
            isSaving={model.isSaving}
            onReset={model.reset}
            onSave={model.save}
          />
        </>
      }
    >
      {isPinned && <PinnedArea>{chartCard}</PinnedArea>}
      <ScrollView contentContainerStyle={screenStyles.content}>
        {!isPinned && chartCard}
        <TrimControls {...model} recording={recording} />
        <AppText variant="caption" color="secondary">
          {recording.pauses.length > 0 && `${t('trim.pauseNote')} `}
          {t('trim.note')}
        </AppText>
      </ScrollView>
      <ConfirmSheet {...model.discardSheet} />
    </Screen>
  );
}

export function TrimMatchScreen({ route }: ScreenProps<'TrimMatch'>): ReactElement {
  const t = useMatchText();
  const state = useMatchWithTrackState(route.params.matchId);
  if (state.status === 'ready') return <TrimEditor {...state} />;
  return <UnavailableScreen title={t('trim.title')} state={state} skeletonHeights={[300, 176]} />;
}
