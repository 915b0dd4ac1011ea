import { useNavigation } from '@react-navigation/native';
import { maxIndex } from 'd3-array';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import type { Sprint } from '@domain/report/matchReport';
import { SPEED_THRESHOLDS } from '@domain/thresholds';
import {
  AppText,
  Button,
  EmptyState,
  Screen,
  ScreenHeader,
  screenStyles,
  TouchableCard,
} from '@ui/shared/components';
import { formatSpeedKmh } from '@ui/shared/format';
import type { ScreenProps } from '@ui/shared/navigation';
import { createThemedStyles, radii, spacing } from '@ui/shared/theme';

import { formatMinute } from '../components/charts/axes';
import { PinnedArea } from '../components/PinnedArea';
import { SprintsView } from '../components/pitch/PitchViews';
import { UnavailableScreen } from '../components/UnavailableScreen';
import { useMatchWithTrackState, type MatchWithTrack } from '../hooks/useMatchState';
import { useMatchText } from '../hooks/useMatchText';
import { formatMetric, joinDetails } from '../metricFormat';

interface SprintRowProps {
  sprint: Sprint;
  isFastest: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function SprintRow({ sprint, isFastest, isSelected, onPress }: SprintRowProps): ReactElement {
  const t = useMatchText();
  const styles = useStyles();
  const values = {
    minute: sprint.minute,
    speed: formatMetric('topSpeedKmh', sprint.topSpeedKmh, t),
    extent: t('sprints.extent', {
      metres: Math.round(sprint.distanceM),
      seconds: (sprint.endSec - sprint.startSec).toFixed(1),
    }),
  };
  return (
    <TouchableCard
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(t('sprints.rowLabel', values), isFastest && t('sprints.fastest'))}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <AppText
        variant="figureSmall"
        color={isSelected ? 'warning' : 'secondary'}
        style={styles.minute}
      >
        {formatMinute(sprint.minute)}
      </AppText>
      <View style={styles.speed}>
        <AppText variant="heading">{values.speed}</AppText>
        {isFastest && (
          <AppText variant="captionStrong" color="accent">
            {t('sprints.fastest')}
          </AppText>
        )}
      </View>
      <AppText color="secondary">{values.extent}</AppText>
    </TouchableCard>
  );
}

function SprintList({ match, report, effectivePitch }: MatchWithTrack): ReactElement {
  const t = useMatchText();
  const styles = useStyles();
  const navigation = useNavigation();
  const sprints = match.indoor ? [] : report.sprints;
  const fastestIndex = maxIndex(sprints, sprint => sprint.topSpeedKmh);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const pitch = effectivePitch ?? report.fittedPitch;
  const speed = formatSpeedKmh(SPEED_THRESHOLDS[match.gender].sprintKmh);
  const subtitle = joinDetails(
    t('sprints.subtitle', { count: sprints.length, speed }),
    match.speedEstimated && t('estimated'),
  );
  return (
    <Screen hasOwnList header={<ScreenHeader title={t('sprints.title')} subtitle={subtitle} />}>
      {pitch && sprints.length > 0 && (
        <PinnedArea>
          <SprintsView
            report={report}
            sport={match.sport}
            pitch={pitch}
            period="full"
            rotateSecondHalf={match.rotateSecondHalf}
            selectedIndex={selectedIndex}
          />
          <AppText variant="caption" color="secondary">
            {joinDetails(!effectivePitch && t('pitch.source.approximate'), t('sprints.hint'))}
          </AppText>
        </PinnedArea>
      )}
      <FlatList
        data={sprints}
        extraData={selectedIndex}
        renderItem={({ item, index }) => (
          <SprintRow
            sprint={item}
            isFastest={index === fastestIndex}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="run-fast"
            title={t('pitch.noSprints')}
            body={t('sprints.emptyBody', { speed })}
          >
            <Button variant="secondary" label={t('backToMatch')} onPress={navigation.goBack} />
          </EmptyState>
        }
        contentContainerStyle={[screenStyles.content, styles.list]}
      />
    </Screen>
  );
}

export function MatchSprintsScreen({ route }: ScreenProps<'MatchSprints'>): ReactElement {
  const t = useMatchText();
  const state = useMatchWithTrackState(route.params.matchId);
  if (state.status === 'ready') return <SprintList {...state} />;
  return (
    <UnavailableScreen
      title={t('sprints.title')}
      state={state}
      skeletonHeights={[240, 58, 58, 58]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { gap: 0 },
  row: {
    minHeight: 56,
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 0,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  selected: { borderColor: colors.warning, backgroundColor: colors.warningSoft },
  minute: { minWidth: 40 },
  speed: { flexGrow: 1 },
}));
