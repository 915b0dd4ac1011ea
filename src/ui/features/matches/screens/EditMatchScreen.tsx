import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { MATCH_TITLE_LIMITS, matchTitleSchema } from '@domain/text';
import { SPORTS, type Match } from '@domain/types';
import {
  Button,
  ConfirmSheet,
  Field,
  Screen,
  ScreenHeader,
  SegmentedControl,
  TextField,
} from '@ui/shared/components';
import { useDiscardGuard } from '@ui/shared/hooks/useDiscardGuard';
import type { ScreenProps } from '@ui/shared/navigation';
import { spacing } from '@ui/shared/theme';

import { UnavailableScreen } from '../components/UnavailableScreen';
import { useDateFormatter } from '../hooks/useMatchLabels';
import { useMatchState } from '../hooks/useMatchState';
import { useMatchText } from '../hooks/useMatchText';
import { useMatchUpdate } from '../hooks/useMatchUpdate';

const formSchema = z.object({ title: matchTitleSchema, sport: z.enum(SPORTS) });

function EditMatchForm({ match }: { match: Match }): ReactElement {
  const t = useMatchText();
  const navigation = useNavigation();
  const day = useDateFormatter()(match, 'day');
  const { updateMatch } = useMatchUpdate(match.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: match.title ?? '', sport: match.sport },
    mode: 'onChange',
  });
  const { dirtyFields, isDirty, isSubmitting } = formState;
  const guard = useDiscardGuard(isDirty);

  // An untouched field is not sent, so it cannot overwrite an edit from another phone.
  const saveChanges = handleSubmit(async ({ title, sport }) => {
    const changes = { ...(dirtyFields.title && { title }), ...(dirtyFields.sport && { sport }) };
    if (!(await updateMatch(changes))) return;
    guard.allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title={t('edit.title')} subtitle={day} />}
      footer={
        <Button
          label={t('common:save')}
          isDisabled={!isDirty}
          isBusy={isSubmitting}
          onPress={saveChanges}
        />
      }
    >
      <View style={styles.fields}>
        <Controller
          control={control}
          name="title"
          render={({ field, fieldState }) => (
            <TextField
              label={t('edit.titleLabel')}
              placeholder={t('edit.titlePlaceholder')}
              hint={t('edit.titleHint')}
              error={fieldState.error && t('edit.titleTooLong', { max: MATCH_TITLE_LIMITS.max })}
              value={field.value}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              returnKeyType="done"
            />
          )}
        />
        <Controller
          control={control}
          name="sport"
          render={({ field }) => (
            <Field label={t('edit.sportLabel')} hint={t('edit.sportHint')}>
              <SegmentedControl
                label={t('edit.sportLabel')}
                options={SPORTS.map(value => ({ value, label: t(`common:sport.${value}`) }))}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
      </View>
      <ConfirmSheet {...guard.sheetProps} />
    </Screen>
  );
}

export function EditMatchScreen({ route }: ScreenProps<'EditMatch'>): ReactElement {
  const t = useMatchText();
  const state = useMatchState(route.params.matchId);
  if (state.status === 'ready') return <EditMatchForm match={state.match} />;
  return <UnavailableScreen title={t('edit.title')} state={state} skeletonHeights={[96, 96]} />;
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xxl, paddingTop: spacing.sm },
});
