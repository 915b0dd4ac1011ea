import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Session =
  | { status: 'signedOut' }
  /** `expired`: the server answered 401. Local data and unsent changes are kept. */
  | { status: 'signedIn' | 'expired'; accountId: string; email: string | null };

export interface Credentials {
  accountId: string;
  /** Null after a social sign-in without a verified address. */
  email: string | null;
  token: string;
}

export interface SessionState {
  session: Session;
  /** Null unless signed in. */
  token: string | null;
}

const initialState: SessionState = { session: { status: 'signedOut' }, token: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** Dispatched at sign-in, and at start-up for a stored session. */
    sessionStarted(_state, { payload: { token, ...account } }: PayloadAction<Credentials>) {
      return { session: { status: 'signedIn' as const, ...account }, token };
    },
    /** Dispatched at sign-out, expiry and account deletion, and at start-up without a session. */
    sessionEnded(_state, { payload }: PayloadAction<Session>) {
      return { session: payload, token: null };
    },
  },
  selectors: {
    selectSession: state => state.session,
    selectToken: state => state.token,
    /** Null unless signed in. */
    selectAccountId: ({ session }) => (session.status === 'signedIn' ? session.accountId : null),
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectSession, selectToken, selectAccountId } = sessionSlice.selectors;
