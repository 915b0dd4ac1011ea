import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DISPLAY_NAME_LIMITS, type ProfileForm } from '@domain/text';
import { SPEED_THRESHOLDS } from '@domain/thresholds';
import { GENDERS, type Gender } from '@domain/types';

import { Field, SegmentedControl, TextField } from '../components';
import { formatSpeedKmh } from '../format';
import { spacing } from '../theme';

export function ProfileFields({ control }: { control: Control<ProfileForm> }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref: nameRef, ...name },
    fieldState: nameState,
  } = useController({ control, name: 'displayName' });
  const gender = useController({ control, name: 'gender' });
  const selectedGender: Gender | undefined = gender.field.value;
  const genderHint = selectedGender
    ? t('profileForm.genderHintWithThreshold', {
        speed: formatSpeedKmh(SPEED_THRESHOLDS[selectedGender].sprintKmh),
      })
    : t('profileForm.genderHint');
  return (
    <View style={styles.fields}>
      <TextField
        label={t('profileForm.name')}
        ref={nameRef}
        testID="display-name"
        value={name.value}
        onChangeText={name.onChange}
        error={nameState.error && t('profileForm.nameInvalid', { ...DISPLAY_NAME_LIMITS })}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Field
        label={t('profileForm.gender')}
        hint={genderHint}
        error={gender.fieldState.error && t('profileForm.genderMissing')}
      >
        <SegmentedControl
          label={t('profileForm.gender')}
          options={GENDERS.map(value => ({ value, label: t(`gender.${value}`) }))}
          value={selectedGender ?? null}
          onChange={gender.field.onChange}
        />
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xl },
});
