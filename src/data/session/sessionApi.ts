import type { EmailCodeVerification } from '../api/generated';
import { sendRequest, type HttpRequest } from '../api/http';
import { parseResponse, signInResultSchema } from '../api/responseSchemas';
import type { AppContext } from '../context';
import { DataError } from '../errors';
import type { IdentityProvider } from '../gateways/identity';
import { createCommandFn, createQueryFn, localApi } from '../localApi';
import type { ProfileFields } from '../preferences/preferencesSlice';
import { getBackupSummary, type BackupSummary } from '../sync/backupSummary';
import { resolveProfileConflict } from '../sync/syncProfile';
import { deleteAccount, type AccountDeletion } from './deleteAccount';
import { signOut, startSession } from './session';

async function signIn(context: AppContext, request: HttpRequest): Promise<void> {
  const body = await sendRequest(context.gateways.network, request, { token: null });
  await startSession(context, parseResponse(signInResultSchema, body));
}

function signInWithCode(context: AppContext, body: EmailCodeVerification): Promise<void> {
  return signIn(context, { method: 'POST', url: '/auth/email/verify', body });
}

/** Resolves without a session when the player cancels the provider's dialog. */
async function signInWithProvider(context: AppContext, provider: IdentityProvider): Promise<void> {
  const identityToken = await context.gateways.identity
    .requestIdentityToken(provider)
    .catch((cause: unknown) => {
      throw new DataError('identity_provider_failed', `No token from ${provider}`, { cause });
    });
  if (identityToken === null) return;
  await signIn(context, {
    method: 'POST',
    url: '/auth/social',
    body: { provider, ...identityToken },
  });
}

export const sessionApi = localApi.injectEndpoints({
  endpoints: build => ({
    getBackupSummary: build.query<BackupSummary, void>({
      queryFn: createQueryFn(getBackupSummary),
      providesTags: ['Matches'],
    }),
    signInWithCode: build.mutation<null, EmailCodeVerification>({
      queryFn: createCommandFn(signInWithCode),
    }),
    signInWithProvider: build.mutation<null, IdentityProvider>({
      queryFn: createCommandFn(signInWithProvider),
    }),
    resolveProfileConflict: build.mutation<null, ProfileFields>({
      queryFn: createCommandFn(resolveProfileConflict),
    }),
    signOut: build.mutation<null, void>({ queryFn: createCommandFn(signOut) }),
    deleteAccount: build.mutation<null, AccountDeletion>({
      queryFn: createCommandFn(deleteAccount),
    }),
  }),
});

export const {
  useGetBackupSummaryQuery,
  useSignInWithCodeMutation,
  useSignInWithProviderMutation,
  useResolveProfileConflictMutation,
  useSignOutMutation,
  useDeleteAccountMutation,
} = sessionApi;
