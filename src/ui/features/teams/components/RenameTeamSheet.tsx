import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Team } from '@data/api/generated';
import { teamFormSchema, type TeamForm } from '@data/teams/forms';
import { teamsApi } from '@data/teams/teamsApi';
import { BottomSheet, showToast } from '@ui/shared/components';

import { useAction } from '../hooks/useAction';
import { FormFooter } from './FormFooter';
import { TeamNameField } from './TeamNameField';

export function RenameTeamSheet({
  team,
  onClose,
}: {
  team: Team;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['teams', 'common']);
  const [renameTeam] = teamsApi.useRenameTeamMutation();
  const action = useAction();
  const form = useForm<TeamForm>({
    resolver: zodResolver(teamFormSchema),
    defaultValues: { name: team.name },
  });

  const submit = form.handleSubmit(teamRename =>
    action.run(async () => {
      await renameTeam({ teamId: team.id, teamRename }).unwrap();
      onClose();
      showToast('success', t('menu.renamed'));
    }),
  );

  return (
    <BottomSheet isVisible title={t('menu.rename')} onClose={onClose}>
      <TeamNameField control={form.control} onSubmit={submit} />
      <FormFooter
        label={t('common:save')}
        isBusy={action.isBusy}
        error={action.error}
        onSubmit={submit}
      />
    </BottomSheet>
  );
}
