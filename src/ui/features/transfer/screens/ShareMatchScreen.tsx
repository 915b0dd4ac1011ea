import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchDetail } from '@data/matches/matchQueries';
import { UnavailableScreen, useMatchState } from '@ui/features/matches';
import { Button, ListRow, RowGroup, Screen, ScreenHeader, SwitchRow } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';

import { PrivacyNote } from '../components/PrivacyNote';
import { MatchCard } from '../components/share/MatchCard';
import { useCardSharing } from '../hooks/useCardSharing';
import { useShareMatchModel, type HeatmapState } from '../hooks/useShareMatchModel';

function HeatmapRow({ state }: { state: HeatmapState }): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const row = { icon: 'fire', title: t('share.heatmap') } as const;
  if (state.status === 'failed') {
    const retryButton = <Button variant="link" label={t('common:retry')} onPress={state.retry} />;
    return <ListRow {...row} subtitle={state.message} trailing={retryButton} />;
  }
  const isReady = state.status === 'ready';
  return (
    <SwitchRow
      {...row}
      subtitle={t(
        state.status === 'offPitch' ? 'share.heatmapUnavailable' : 'share.heatmapDescription',
      )}
      isDisabled={!isReady}
      isOn={isReady && state.isAdded}
      onChange={isOn => isReady && state.setIsAdded(isOn)}
    />
  );
}

function ShareMatchView(detail: MatchDetail): ReactElement {
  const { t } = useTranslation('transfer');
  const { playerName, heatPaths, route } = useShareMatchModel(detail);
  const { match } = detail;
  const [isTitleShown, setIsTitleShown] = useState(true);
  const [cardRef, sharing] = useCardSharing('mezzala-match.png');
  return (
    <Screen
      header={<ScreenHeader title={t('share.matchTitle')} />}
      footer={<Button icon="share-variant" label={t('share.image')} {...sharing} />}
    >
      <MatchCard
        ref={cardRef}
        match={isTitleShown ? match : { ...match, title: null }}
        playerName={playerName}
        hasRoute={route !== null}
        heatPaths={heatPaths}
      />
      <PrivacyNote icon="shield-check-outline" text={t('share.matchPrivacy')} />
      {(route || match.title !== null) && (
        <RowGroup>
          {route && <HeatmapRow state={route.heatmap} />}
          {match.title !== null && (
            <SwitchRow
              icon="format-title"
              title={t('share.title')}
              isOn={isTitleShown}
              onChange={setIsTitleShown}
            />
          )}
          {route && (
            <ListRow
              icon="map-marker-path"
              title={t('share.gpx')}
              subtitle={t('share.gpxDescription')}
              isDisabled={route.gpxExport.isBusy}
              onPress={route.gpxExport.onPress}
            />
          )}
        </RowGroup>
      )}
    </Screen>
  );
}

export function ShareMatchScreen({ route }: ScreenProps<'ShareMatch'>): ReactElement {
  const { t } = useTranslation('transfer');
  const state = useMatchState(route.params.matchId);
  if (state.status !== 'ready') {
    return (
      <UnavailableScreen title={t('share.matchTitle')} state={state} skeletonHeights={[440, 150]} />
    );
  }
  return <ShareMatchView {...state} />;
}
