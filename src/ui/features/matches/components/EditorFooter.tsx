import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { useMatchText } from '../hooks/useMatchText';

interface EditorFooterProps {
  canReset: boolean;
  canSave: boolean;
  isSaving: boolean;
  onReset: () => void;
  onSave: () => void;
}

export function EditorFooter({
  canReset,
  canSave,
  isSaving,
  onReset,
  onSave,
}: EditorFooterProps): ReactElement {
  const t = useMatchText();
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t('reset')}
        isDisabled={!canReset}
        onPress={onReset}
        style={styles.reset}
      />
      <Button
        label={t('common:save')}
        isDisabled={!canSave}
        isBusy={isSaving}
        onPress={onSave}
        style={styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  reset: { flexGrow: 1 },
  save: { flexGrow: 3 },
});
