import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchSummary } from '@data/api/generated';
import { AppText, BottomSheet, Button, StatTile, StatTileRow } from '@ui/shared/components';
import { formatDistanceKm, formatSpeedKmh } from '@ui/shared/format';

import { formatDayAndTime, joinParts } from '../../format';

interface MatchSummarySheetProps {
  match: MatchSummary;
  isViewer: boolean;
  onClose: () => void;
}

/** The shared figures of one player that do not fit in the table. */
export function MatchSummarySheet({
  match,
  isViewer,
  onClose,
}: MatchSummarySheetProps): ReactElement {
  const { t } = useTranslation(['teams', 'common']);
  const navigation = useNavigation();
  const figures = [
    { name: 'energy', value: match.energyScore },
    { name: 'duration', value: match.durationSec / 60, unit: 'min' },
    { name: 'distance', value: match.distanceM, unit: 'km', formatValue: formatDistanceKm },
    { name: 'topSpeed', value: match.topSpeedKmh, unit: 'kmh', formatValue: formatSpeedKmh },
    { name: 'sprints', value: match.sprintCount },
    { name: 'hsr', value: match.hsrDistanceM, unit: 'm' },
    { name: 'avgHr', value: match.avgHr, unit: 'bpm' },
    { name: 'calories', value: match.activeKcal, unit: 'kcal' },
  ] as const;
  const tiles = figures.flatMap(figure =>
    figure.value === null ? (
      []
    ) : (
      <StatTile
        key={figure.name}
        label={t(`scoreboard.summary.${figure.name}`)}
        value={'formatValue' in figure ? figure.formatValue(figure.value) : figure.value.toFixed(0)}
        unit={'unit' in figure ? t(`common:unit.${figure.unit}`) : undefined}
      />
    ),
  );

  function openMatch(): void {
    onClose();
    navigation.navigate('MatchDetail', { matchId: match.id });
  }

  return (
    <BottomSheet isVisible title={match.displayName} onClose={onClose}>
      <AppText color="secondary">
        {joinParts(
          t(`common:sport.${match.sport}`),
          formatDayAndTime(match.startedAt),
          match.indoor && t('scoreboard.indoor'),
        )}
      </AppText>
      {tiles.map(
        (tile, index) =>
          index % 2 === 0 && (
            <StatTileRow key={tile.key}>{tiles.slice(index, index + 2)}</StatTileRow>
          ),
      )}
      {isViewer && (
        <Button variant="secondary" label={t('scoreboard.openMatch')} onPress={openMatch} />
      )}
    </BottomSheet>
  );
}
