import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LifetimeStats } from '@data/matches/lifetimeStats';
import { AppText, ListRow, RowGroup, SectionTitle } from '@ui/shared/components';
import { formatDistanceKm, formatMatchDate, formatSpeedKmh } from '@ui/shared/format';

const ROWS = [
  { metric: 'energyScore', icon: 'lightning-bolt', formatValue: String, unit: null },
  { metric: 'topSpeedKmh', icon: 'speedometer', formatValue: formatSpeedKmh, unit: 'kmh' },
  { metric: 'sprintCount', icon: 'run-fast', formatValue: String, unit: null },
  { metric: 'distanceM', icon: 'map-marker-distance', formatValue: formatDistanceKm, unit: 'km' },
] as const;

interface PersonalBestsProps {
  bests: LifetimeStats['personalBests'];
  onOpenMatch: (matchId: string) => void;
}

export function PersonalBests({ bests, onOpenMatch }: PersonalBestsProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const hasBest = Object.values(bests).some(best => best !== null);
  return (
    <>
      <SectionTitle title={t('bests.title')} />
      <RowGroup>
        {!hasBest && (
          <ListRow
            icon="trophy-outline"
            iconColor="warning"
            title={t('bests.emptyTitle')}
            subtitle={t('bests.emptyBody')}
          />
        )}
        {ROWS.map(({ metric, icon, formatValue, unit }) => {
          const best = bests[metric];
          if (!best) return null;
          return (
            <ListRow
              key={metric}
              icon={icon}
              iconColor="warning"
              title={t(`bests.${metric}`)}
              subtitle={formatMatchDate(best, 'shortDayWithYear')}
              trailing={
                <AppText variant="figureSmall">
                  {formatValue(best.value)}
                  {unit && (
                    <AppText variant="caption" color="secondary">
                      {` ${t(`common:unit.${unit}`)}`}
                    </AppText>
                  )}
                </AppText>
              }
              onPress={() => onOpenMatch(best.matchId)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
