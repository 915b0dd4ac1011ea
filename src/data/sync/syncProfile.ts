import type { Account } from '../api/generated';
import type { AppContext } from '../context';
import { createProfile, updateProfile } from '../preferences/preferences';
import { selectProfile, type ProfileFields } from '../preferences/preferencesSlice';
import { selectAccountId } from '../session/sessionSlice';
import type { BackupClient } from './backupClient';
import { backupChanged, conflictingProfileChanged } from './syncSlice';

function isSameProfile(left: ProfileFields, right: ProfileFields): boolean {
  return left.displayName === right.displayName && left.gender === right.gender;
}

/**
 * Links the phone's profile to `account`. A linked profile follows the account's unless it has an
 * unsent edit. One that is not linked yet and differs is left for the player to choose.
 */
export async function reconcileProfile(context: AppContext, account: Account): Promise<void> {
  const { id: accountId, profile: accountProfile } = account;
  await updateProfile(context, profile => {
    if (accountProfile === null) return profile && { ...profile, accountId, hasUnsentEdit: true };
    if (profile === null) return { ...createProfile(context, accountProfile), accountId };
    const isSame = isSameProfile(profile, accountProfile);
    if (profile.accountId !== accountId) {
      return isSame ? { ...profile, accountId, hasUnsentEdit: false } : profile;
    }
    return isSame || profile.hasUnsentEdit ? profile : { ...profile, ...accountProfile };
  });
  const isLinked = selectProfile(context.getState())?.accountId === accountId;
  context.dispatch(conflictingProfileChanged(isLinked ? null : accountProfile));
}

/** Makes `fields` the profile of both the phone and the account. */
export async function resolveProfileConflict(
  context: AppContext,
  fields: ProfileFields,
): Promise<void> {
  const accountId = selectAccountId(context.getState());
  await updateProfile(
    context,
    profile => profile && { ...profile, ...fields, accountId, hasUnsentEdit: true },
  );
  context.dispatch(conflictingProfileChanged(null));
  void context.workers.sync.requestRun();
}

export async function syncProfile(context: AppContext, client: BackupClient): Promise<void> {
  await reconcileProfile(context, await client.getAccount());
  const sentProfile = selectProfile(context.getState());
  if (sentProfile?.accountId !== client.accountId || !sentProfile.hasUnsentEdit) return;
  await client.updateProfile({ displayName: sentProfile.displayName, gender: sentProfile.gender });
  await updateProfile(context, profile =>
    profile && isSameProfile(profile, sentProfile) ? { ...profile, hasUnsentEdit: false } : profile,
  );
  context.dispatch(backupChanged());
}
