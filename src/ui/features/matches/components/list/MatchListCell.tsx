import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@domain/types';
import { AppText } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { useDateFormatter } from '../../hooks/useMatchLabels';
import { MatchRow, type MatchRowProps } from './MatchRow';

interface MatchListCellProps extends MatchRowProps {
  /** The match in the cell above. */
  newerMatch: Match | undefined;
}

/** A row, below a heading if it is the first of its month. */
export const MatchListCell = memo(function MatchListCell({
  newerMatch,
  ...row
}: MatchListCellProps): ReactElement {
  const formatDate = useDateFormatter();
  const month = formatDate(row.match, 'month');
  return (
    <View style={styles.cell}>
      {(!newerMatch || month !== formatDate(newerMatch, 'month')) && (
        <AppText
          role="heading"
          aria-level={2}
          variant="label"
          color="secondary"
          style={styles.month}
        >
          {month}
        </AppText>
      )}
      <MatchRow {...row} />
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { paddingTop: spacing.md },
  month: { marginTop: spacing.xs, marginBottom: spacing.md },
});
