import type { ReactElement } from 'react';

import { Banner } from '@ui/shared/components';

import type { ReadyMatchDetail } from '../../hooks/useMatchDetailModel';
import { useMatchText } from '../../hooks/useMatchText';

/** Why some figures of the match are missing or unreliable. */
export function MatchNotices({
  match,
  updateMatch,
}: Pick<ReadyMatchDetail, 'match' | 'updateMatch'>): ReactElement {
  const t = useMatchText();
  const { indoor, indoorReason, locationGranted, healthGranted } = match;
  return (
    <>
      {!locationGranted && (
        <Banner
          icon="map-marker-off-outline"
          title={t('notice.locationTitle')}
          body={t('notice.locationBody')}
        />
      )}
      {!healthGranted && (
        <Banner
          icon="heart-off-outline"
          title={t('notice.healthTitle')}
          body={t('notice.healthBody')}
        />
      )}
      {locationGranted && indoor && indoorReason === 'noPositions' && (
        <Banner
          tone="neutral"
          icon="home-roof"
          title={t('notice.startedIndoorTitle')}
          body={t('notice.startedIndoorBody')}
        />
      )}
      {!indoor && indoorReason !== null && (
        <Banner
          icon="home-roof"
          title={t('notice.suggestionTitle')}
          body={t(`notice.indoorReason.${indoorReason}`)}
          action={{
            label: t('notice.suggestionAction'),
            onPress: () => void updateMatch({ indoor: true }),
          }}
        />
      )}
    </>
  );
}
