import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { formatDate } from '../format';

interface MonthSectionsProps<Item> {
  items: Item[];
  nowMs: number;
  getInstant: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/** Renders sorted items with a label before each month. A leading current month needs none. */
export function MonthSections<Item extends { id: string }>({
  items,
  nowMs,
  getInstant,
  renderItem,
}: MonthSectionsProps<Item>): ReactElement[] {
  const months = [nowMs, ...items.map(getInstant)].map(instant =>
    formatDate(instant, nowMs, 'month'),
  );
  return items.map((item, index) => (
    <Fragment key={item.id}>
      {months[index + 1] !== months[index] && (
        <AppText
          role="heading"
          aria-level={2}
          variant="label"
          color="secondary"
          style={styles.month}
        >
          {months[index + 1]}
        </AppText>
      )}
      {renderItem(item)}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  month: { marginTop: spacing.xs, marginLeft: spacing.xs },
});
