import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Team } from '@data/api/generated';
import type { AppError } from '@data/errors';
import { useAppDispatch, useAppSelector } from '@data/hooks';
import { joinTeam } from '@data/teams/commands';
import { JOIN_CODE_LENGTH } from '@data/teams/forms';
import { selectLocalState } from '@data/teams/teamsSlice';
import { getErrorMessage } from '@ui/shared/errors';

import { useAction } from './useAction';
import { useNow } from './useNow';

interface JoinTeamModel {
  code: string;
  /** What is wrong with the code, or with the team that it belongs to. */
  codeError?: string;
  /** Any other failure. */
  error?: string;
  /** 0 when attempts are allowed. */
  lockoutRemainingSec: number;
  isBusy: boolean;
  changeCode(code: string): void;
  submit(): void;
}

export function useJoinTeamModel(onJoined: (team: Team) => void): JoinTeamModel {
  const { t } = useTranslation('teams');
  const dispatch = useAppDispatch();
  const action = useAction();
  const nowMs = useNow(1000);
  const { joinLockedUntilMs } = useAppSelector(selectLocalState);
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();

  async function join(): Promise<void> {
    if (code.length < JOIN_CODE_LENGTH) return setCodeError(t('join.incomplete'));
    setCodeError(undefined);
    try {
      onJoined(await dispatch(joinTeam(code)));
    } catch (error) {
      const errorCode = (error as AppError).code;
      if (errorCode === 'join_code_not_found' || errorCode === 'team_full') {
        setCodeError(getErrorMessage(error));
      } else if (errorCode !== 'join_locked') {
        throw error;
      }
    }
  }

  return {
    code,
    codeError,
    error: action.error,
    lockoutRemainingSec: Math.max(Math.ceil((joinLockedUntilMs - nowMs) / 1000), 0),
    isBusy: action.isBusy,
    changeCode(newCode) {
      setCode(newCode);
      setCodeError(undefined);
    },
    submit: () => void action.run(join),
  };
}
