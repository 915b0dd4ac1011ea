import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { PitchAdjustment } from '@domain/types';
import {
  AppText,
  Button,
  ConfirmSheet,
  EmptyState,
  Screen,
  ScreenHeader,
  screenStyles,
} from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';

import { PitchCanvas } from '../components/adjust/PitchCanvas';
import { PitchControls } from '../components/adjust/PitchControls';
import { EditorFooter } from '../components/EditorFooter';
import { PinnedArea } from '../components/PinnedArea';
import { UnavailableScreen } from '../components/UnavailableScreen';
import { useAdjustPitchModel } from '../hooks/useAdjustPitchModel';
import { useMatchWithTrackState, type MatchWithTrack } from '../hooks/useMatchState';
import { useMatchText } from '../hooks/useMatchText';

interface PitchEditorProps {
  source: MatchWithTrack;
  currentPitch: PitchAdjustment;
}

function PitchEditor({ source, currentPitch }: PitchEditorProps): ReactElement {
  const t = useMatchText();
  const model = useAdjustPitchModel(source, currentPitch);
  return (
    <Screen
      hasOwnList
      header={<ScreenHeader title={t('adjust.title')} subtitle={t('adjust.subtitle')} />}
      footer={<EditorFooter {...model} onReset={model.reset} onSave={model.save} />}
    >
      <PinnedArea>
        <PitchCanvas {...model} report={source.report} sport={source.match.sport} />
      </PinnedArea>
      <ScrollView contentContainerStyle={screenStyles.content}>
        <PitchControls {...model} />
        <AppText variant="caption" color="secondary">
          {t('adjust.note')}
        </AppText>
      </ScrollView>
      <ConfirmSheet {...model.discardSheet} />
    </Screen>
  );
}

export function AdjustPitchScreen({ route, navigation }: ScreenProps<'AdjustPitch'>): ReactElement {
  const t = useMatchText();
  const state = useMatchWithTrackState(route.params.matchId);
  const title = t('adjust.title');
  if (state.status !== 'ready') {
    return <UnavailableScreen title={title} state={state} skeletonHeights={[260, 300]} />;
  }
  const currentPitch = state.effectivePitch ?? state.report.fittedPitch;
  if (currentPitch) return <PitchEditor source={state} currentPitch={currentPitch} />;
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <EmptyState icon="soccer-field" title={t('pitch.offPitch')}>
        <Button variant="secondary" label={t('backToMatch')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
