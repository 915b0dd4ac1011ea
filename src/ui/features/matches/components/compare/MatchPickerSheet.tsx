import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Match } from '@domain/types';
import { BottomSheet, RadioRow, ScoreRing, type SheetProps } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { useMatchLabels } from '../../hooks/useMatchLabels';
import type { MatchListState } from '../../hooks/useMatchList';
import { useMatchText } from '../../hooks/useMatchText';
import { MatchListPlaceholder } from '../list/MatchListPlaceholder';

interface MatchOptionProps {
  match: Match;
  isSelected: boolean;
  onSelect: (matchId: string) => void;
}

function MatchOption({ match, isSelected, onSelect }: MatchOptionProps): ReactElement {
  const { heading, details } = useMatchLabels(match);
  return (
    <RadioRow
      title={heading}
      subtitle={details}
      leading={<ScoreRing score={match.energyScore} />}
      isSelected={isSelected}
      onSelect={() => onSelect(match.id)}
    />
  );
}

interface MatchPickerSheetProps extends Omit<SheetProps, 'title'> {
  list: MatchListState;
  selectedId: string;
  onSelect: (matchId: string) => void;
}

export function MatchPickerSheet({
  list,
  selectedId,
  onSelect,
  ...sheet
}: MatchPickerSheetProps): ReactElement {
  const t = useMatchText();
  const { matches = [], loadNextPage } = list.status === 'ready' ? list : {};
  return (
    <BottomSheet {...sheet} hasOwnList title={t('compare.pickerTitle')}>
      <View role="radiogroup" aria-label={t('compare.pickerTitle')} style={styles.group}>
        <FlatList
          data={matches}
          renderItem={({ item }) => (
            <MatchOption match={item} isSelected={item.id === selectedId} onSelect={onSelect} />
          )}
          windowSize={5}
          onEndReached={loadNextPage}
          ListEmptyComponent={<MatchListPlaceholder list={list} />}
          contentContainerStyle={styles.content}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1 },
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
});
