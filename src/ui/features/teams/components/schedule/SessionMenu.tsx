import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OccurrenceScope, TeamSession } from '@data/api/generated';
import { teamsApi } from '@data/teams/teamsApi';
import { ActionSheet, IconButton } from '@ui/shared/components';

import { ActionConfirmSheet } from '../ActionConfirmSheet';
import { ScopeField } from './ScopeField';

export function SessionMenu({
  session,
  isOffline,
}: {
  session: TeamSession;
  isOffline: boolean;
}): ReactElement {
  const { t } = useTranslation('teams');
  const navigation = useNavigation();
  const [cancelSession] = teamsApi.useCancelSessionMutation();
  const [sheet, setSheet] = useState<'menu' | 'cancel' | null>(null);
  const [scope, setScope] = useState<OccurrenceScope>('single');
  const { id: sessionId, teamId, title } = session;

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('session.options')}
        isDisabled={isOffline}
        onPress={() => setSheet('menu')}
      />
      <ActionSheet
        isVisible={sheet === 'menu'}
        title={title}
        onClose={() => setSheet(null)}
        actions={[
          {
            title: t('session.edit'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('SessionForm', { teamId, sessionId }),
          },
          {
            title: t('session.cancel'),
            icon: 'calendar-remove',
            isDestructive: true,
            onPress() {
              setScope('single');
              setSheet('cancel');
            },
          },
        ]}
      />
      {sheet === 'cancel' && (
        <ActionConfirmSheet
          title={t('session.cancelTitle', { title })}
          body={t('session.cancelBody')}
          confirmLabel={t('session.cancel')}
          cancelLabel={t('session.keep')}
          successMessage={t('session.cancelDone')}
          onConfirm={() => cancelSession({ sessionId, sessionCancellation: { scope } }).unwrap()}
          onClose={() => setSheet(null)}
        >
          {session.seriesId !== null && <ScopeField value={scope} onChange={setScope} />}
        </ActionConfirmSheet>
      )}
    </>
  );
}
