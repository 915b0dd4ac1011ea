/**
 * Writes that take more than one request or change local state. Each rejects with an `AppError`.
 *
 * A creation carries the id of its draft, so the server answers a retry with the stored record.
 * When that record differs from the input, an earlier attempt arrived although its response was
 * lost, and the player has edited the draft since. The edit is then applied to that record.
 */
import type { Answer, Team } from '../api/generated';
import type { AppError } from '../errors';
import type { AppThunk } from '../store';
import { toSessionFields, type SessionFields, type SessionForm } from './forms';
import { invalidateAllTopics, teamsApi } from './teamsApi';
import { joinLocked, teamAccessLost } from './teamsSlice';

const { endpoints, util } = teamsApi;
const UNTRACKED = { track: false };

export function createTeam(id: string, name: string): AppThunk<Promise<Team>> {
  return async dispatch => {
    const team = await dispatch(
      endpoints.createTeam.initiate({ teamCreation: { id, name } }, UNTRACKED),
    ).unwrap();
    if (team.name === name) return team;
    return dispatch(
      endpoints.renameTeam.initiate({ teamId: id, teamRename: { name } }, UNTRACKED),
    ).unwrap();
  };
}

export function joinTeam(code: string): AppThunk<Promise<Team>> {
  return async (dispatch, _getState, { gateways }) => {
    try {
      return await dispatch(
        endpoints.joinTeam.initiate({ joinRequest: { code } }, UNTRACKED),
      ).unwrap();
    } catch (error) {
      // The tenth wrong code is a 404 that also has Retry-After.
      const { retryAfterSec, status = 0 } = error as AppError;
      if (retryAfterSec && status < 500) {
        dispatch(joinLocked(gateways.clock.now() + retryAfterSec * 1000));
      }
      throw error;
    }
  };
}

export function exitTeam(
  teamId: string,
  request: 'leaveTeam' | 'deleteTeam',
): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      await dispatch(endpoints[request].initiate({ teamId }, UNTRACKED)).unwrap();
    } catch (error) {
      // A retry after a lost response finds the membership already gone.
      if ((error as AppError).code !== 'not_found') throw error;
    }
    dispatch(
      util.updateQueryData('listTeams', undefined, teams =>
        teams.filter(({ id }) => id !== teamId),
      ),
    );
    dispatch(teamAccessLost(teamId));
  };
}

export function postAnnouncement(
  teamId: string,
  id: string,
  body: string,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const creation = endpoints.createAnnouncement.initiate(
      { teamId, announcementCreation: { id, body } },
      UNTRACKED,
    );
    if ((await dispatch(creation).unwrap()).body === body) return;
    await dispatch(
      endpoints.deleteAnnouncement.initiate({ teamId, announcementId: id }, UNTRACKED),
    ).unwrap();
    await dispatch(creation).unwrap();
  };
}

export function scheduleSession(
  teamId: string,
  id: string,
  form: SessionForm,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { gateways }) => {
    const fields = toSessionFields(form, gateways.device.getTimeZone());
    const sessionCreation = { ...fields, id, occurrenceCount: form.occurrenceCount };
    const session = await dispatch(
      endpoints.createSession.initiate({ teamId, sessionCreation }, UNTRACKED),
    ).unwrap();
    const fieldNames = Object.keys(fields) as (keyof SessionFields)[];
    if (fieldNames.every(name => session[name] === fields[name])) return;
    const sessionEdit = { ...fields, scope: 'following' as const };
    await dispatch(
      endpoints.editSession.initiate({ sessionId: id, sessionEdit }, UNTRACKED),
    ).unwrap();
  };
}

/** Writes the response into the cache, so that the answer shows before the refetch completes. */
export function answerSession(sessionId: string, answer: Answer): AppThunk<Promise<void>> {
  return async dispatch => {
    const session = await dispatch(
      endpoints.setRsvp.initiate({ sessionId, rsvpChange: { answer } }, UNTRACKED),
    ).unwrap();
    const listArgument = { teamId: session.teamId, period: 'upcoming' as const };
    dispatch(util.updateQueryData('getSession', { sessionId }, () => session));
    dispatch(
      util.updateQueryData('listSessionPages', listArgument, ({ pages }) => {
        for (const page of pages) {
          page.items = page.items.map(item => (item.id === sessionId ? session : item));
        }
      }),
    );
  };
}

/** Resolves when the refetches have settled. Never rejects. */
export function refetchTeamData(): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(invalidateAllTopics());
    await Promise.all(dispatch(util.getRunningQueriesThunk()));
  };
}
