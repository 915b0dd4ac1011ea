import type { ErrorCode } from '@data/errors';

const UNEXPECTED = 'Something went wrong. Please try again.';
const SERVER_TROUBLE = 'Mezzala’s server is having trouble. Try again in a moment.';
const UPDATE_NEEDED = 'The app and the server didn’t understand each other. Try updating Mezzala.';

const codes = {
  network_error: 'Can’t reach Mezzala. Check your connection and try again.',
  request_timeout: 'The connection is too slow right now. Try again in a moment.',
  server_error: SERVER_TROUBLE,
  invalid_response: UPDATE_NEEDED,
  signed_out: 'Sign in to do this.',
  identity_provider_failed: 'That sign-in didn’t finish. Try again, or use your email.',
  storage_full: 'Your phone’s storage is full. Free up some space and try again.',
  storage_error: 'Mezzala couldn’t use your phone’s storage. Please try again.',
  migration_failed: 'Your matches couldn’t be prepared for this version. Nothing was erased.',
  database_too_new:
    'Your matches were saved by a newer version of Mezzala. Update the app to open them.',
  match_missing: 'This match is no longer on this phone.',
  recording_unavailable:
    'This match’s route and heart rate are in your backup. Sign in to get them.',
  recording_corrupt: 'This recording is damaged and can’t be read.',
  recording_too_new: 'This recording comes from a newer version. Update Mezzala to open it.',
  unexpected_error: UNEXPECTED,

  bad_request: UPDATE_NEEDED,
  invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
  invalid_identity_token: 'We couldn’t confirm that sign-in. Try again, or use your email.',
  provider_not_configured: 'That way of signing in isn’t available. Use your email instead.',
  unauthorized: 'You’ve been signed out. Sign in again to continue.',
  account_deleted: 'This account has been deleted.',
  admin_required: 'Only a team admin can do this.',
  creator_required: 'Only the team’s creator can do this.',
  not_found: 'This is no longer available.',
  join_code_not_found: 'No team with that code',
  method_not_allowed: UPDATE_NEEDED,
  id_conflict: UNEXPECTED,
  profile_required: 'Your name hasn’t reached your account yet. Try again in a moment.',
  team_full: 'This team is full. A team has at most 40 members.',
  team_limit_reached: 'You’re in as many teams as you can be. Leave one first.',
  last_admin: 'You’re the only admin. Make someone else an admin first.',
  creator_protected: 'The team’s creator can’t be removed or demoted.',
  session_started: 'This session has already started.',
  session_cancelled: 'This session was cancelled.',
  match_deleted: 'This match was deleted on another phone.',
  payload_too_large: 'That’s too large to send.',
  validation_failed: 'The server didn’t accept those details. Check them and try again.',
  invalid_recording: 'The server couldn’t read a match’s recording. It’s still on this phone.',
  start_in_past: 'Choose a time that hasn’t passed yet.',
  rate_limited: 'Too many attempts. Try again later.',
  join_locked: 'Too many wrong codes. Try again in 15 minutes.',
  internal_error: SERVER_TROUBLE,
  service_unavailable: SERVER_TROUBLE,
} as const satisfies Record<ErrorCode, string>;

export const errors = {
  codes,
  retryAfter: {
    rate_limited_one: 'Too many attempts. Try again in a minute.',
    rate_limited_other: 'Too many attempts. Try again in {{count}} minutes.',
    join_locked_one: 'Too many wrong codes. Try again in a minute.',
    join_locked_other: 'Too many wrong codes. Try again in {{count}} minutes.',
  },
} as const;
