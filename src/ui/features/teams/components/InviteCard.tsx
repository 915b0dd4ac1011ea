import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { teamsApi } from '@data/teams/teamsApi';
import { AppText, IconButton } from '@ui/shared/components';
import { showErrorToast } from '@ui/shared/errorToast';
import { useGateways } from '@ui/shared/gateways';
import { pitchColors, radii, spacing } from '@ui/shared/theme';

import { formatJoinCode } from '../format';
import { ActionConfirmSheet } from './ActionConfirmSheet';

interface InviteCardProps {
  teamId: string;
  teamName: string;
  joinCode: string;
  isOffline: boolean;
}

export function InviteCard({
  teamId,
  teamName,
  joinCode,
  isOffline,
}: InviteCardProps): ReactElement {
  const { t } = useTranslation('teams');
  const { share } = useGateways();
  const [regenerateJoinCode] = teamsApi.useRegenerateJoinCodeMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const code = formatJoinCode(joinCode);

  return (
    <View style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="label" style={styles.label}>
          {t('invite.label')}
        </AppText>
        <AppText selectable variant="figure" style={styles.code}>
          {code}
        </AppText>
      </View>
      <IconButton
        variant="plain"
        icon="refresh"
        label={t('invite.regenerate')}
        fixedColor={pitchColors.text}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <IconButton
        variant="plain"
        icon="share-variant"
        label={t('invite.share')}
        fixedColor={pitchColors.text}
        onPress={() =>
          share.shareText(t('invite.message', { team: teamName, code })).catch(showErrorToast)
        }
      />
      {isConfirming && (
        <ActionConfirmSheet
          title={t('invite.regenerateTitle')}
          body={t('invite.regenerateBody', { code })}
          confirmLabel={t('invite.regenerateConfirm')}
          successMessage={t('invite.regenerated')}
          onConfirm={() => regenerateJoinCode({ teamId }).unwrap()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: pitchColors.grass,
  },
  texts: { flex: 1 },
  label: { color: pitchColors.secondary },
  code: { color: pitchColors.text, letterSpacing: 3 },
});
