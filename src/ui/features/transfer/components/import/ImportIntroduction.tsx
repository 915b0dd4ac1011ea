import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  EmptyState,
  Icon,
  RowGroup,
  SectionTitle,
  Touchable,
} from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

const VENDORS = ['garmin', 'polar', 'fitbit', 'apple', 'other'] as const;

function VendorHelp({ vendor }: { vendor: (typeof VENDORS)[number] }): ReactElement {
  const { t } = useTranslation('transfer');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <AppText variant="heading" style={styles.name}>
          {t(`import.help.${vendor}.name`)}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondary" />
      </Touchable>
      {isExpanded && (
        <AppText color="secondary" style={styles.steps}>
          {t(`import.help.${vendor}.steps`)}
        </AppText>
      )}
    </View>
  );
}

export function ImportIntroduction(): ReactElement {
  const { t } = useTranslation('transfer');
  return (
    <>
      <EmptyState icon="watch-import" title={t('import.introTitle')} body={t('import.introBody')} />
      <SectionTitle title={t('import.help.title')} />
      <RowGroup>
        {VENDORS.map(vendor => (
          <VendorHelp key={vendor} vendor={vendor} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  steps: { paddingBottom: spacing.lg },
});
