import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useShareAllMatchesMutation } from '@data/matches/matchesApi';
import { useUpdateSettingsMutation } from '@data/preferences/preferencesApi';
import type { Settings } from '@data/preferences/preferencesSlice';
import {
  AppText,
  Banner,
  BottomSheet,
  Button,
  Divider,
  Icon,
  SwitchRow,
  type IconName,
} from '@ui/shared/components';
import { useGateways } from '@ui/shared/gateways';
import { spacing } from '@ui/shared/theme';

import { useAction } from '../hooks/useAction';

function FieldList({
  icon,
  title,
  body,
}: {
  icon: IconName;
  title: string;
  body: string;
}): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="accent" />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="secondary">
          {body}
        </AppText>
      </View>
    </View>
  );
}

/** Asks whether to share matches. Closing it counts as an answer that changes nothing. */
export function SharingPrompt(): ReactElement {
  const { t } = useTranslation('teams');
  const { push } = useGateways();
  const [updateSettings] = useUpdateSettingsMutation();
  const [shareAllMatches] = useShareAllMatchesMutation();
  const [includesPastMatches, setIncludesPastMatches] = useState(false);
  const [isDismissed, setIsDismissed] = useState(false);
  const action = useAction();

  async function saveAnswer(changes?: Partial<Settings>): Promise<void> {
    await updateSettings({ ...changes, sharingPromptAnswered: true }).unwrap();
    // Team notices need the permission. Requesting it here keeps its prompt apart from this sheet.
    await push.register();
  }

  async function accept(): Promise<void> {
    if (includesPastMatches) await shareAllMatches().unwrap();
    await saveAnswer({ defaultVisibility: 'team' });
  }

  function dismiss(): void {
    // The sheet must close even when the answer cannot be stored.
    setIsDismissed(true);
    void action.run(saveAnswer);
  }

  return (
    <BottomSheet isVisible={!isDismissed} title={t('sharing.title')} onClose={dismiss}>
      <AppText color="secondary">{t('sharing.intro')}</AppText>
      <FieldList
        icon="eye-outline"
        title={t('sharing.sharedTitle')}
        body={t('sharing.sharedBody')}
      />
      <FieldList
        icon="lock-outline"
        title={t('sharing.hiddenTitle')}
        body={t('sharing.hiddenBody')}
      />
      <View>
        <Divider />
        <SwitchRow
          title={t('sharing.past')}
          subtitle={t('sharing.pastHint')}
          isOn={includesPastMatches}
          onChange={setIncludesPastMatches}
        />
      </View>
      {action.error ? (
        <Banner tone="danger" icon="alert-circle-outline" title={action.error} />
      ) : null}
      <Button
        label={t('sharing.accept')}
        isBusy={action.isBusy}
        onPress={() => action.run(accept)}
      />
      <Button
        variant="secondary"
        label={t('sharing.decline')}
        onPress={() => action.run(() => saveAnswer({ defaultVisibility: 'private' }))}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
