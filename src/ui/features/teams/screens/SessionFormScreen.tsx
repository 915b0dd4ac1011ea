import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@data/teams/queries';
import { Screen, ScreenHeader } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';

import { ResourceFallback } from '../components/ResourceFallback';
import { EditSessionForm } from '../components/schedule/EditSessionForm';
import { NewSessionForm } from '../components/schedule/NewSessionForm';

function SessionLoader({
  sessionId,
  onDone,
}: {
  sessionId: string;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation('teams');
  const session = useSession(sessionId);
  if (session.status === 'ready') return <EditSessionForm session={session.data} onDone={onDone} />;
  return (
    <Screen header={<ScreenHeader title={t('session.edit')} />}>
      <ResourceFallback resource={session} subject="session" skeletonHeights={[72, 72, 360]} />
    </Screen>
  );
}

export function SessionFormScreen({ navigation, route }: ScreenProps<'SessionForm'>): ReactElement {
  const { teamId, sessionId } = route.params;
  function leaveForm(): void {
    if (navigation.isFocused()) navigation.goBack();
  }
  return sessionId ? (
    <SessionLoader sessionId={sessionId} onDone={leaveForm} />
  ) : (
    <NewSessionForm teamId={teamId} onDone={leaveForm} />
  );
}
