import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProfileFields } from '@data/preferences/preferencesSlice';
import { AppText, Avatar, Card, IconButton } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

interface ProfileCardProps {
  profile: ProfileFields;
  onEdit: () => void;
}

export function ProfileCard({ profile, onEdit }: ProfileCardProps): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <Card style={styles.card}>
      <Avatar name={profile.displayName} size={60} />
      <View style={styles.texts}>
        <AppText variant="title">{profile.displayName}</AppText>
        <AppText variant="caption" color="secondary">
          {t(`thresholds.${profile.gender}`)}
        </AppText>
      </View>
      <IconButton variant="plain" icon="pencil-outline" label={t('edit')} onPress={onEdit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  texts: { flex: 1, gap: 2 },
});
