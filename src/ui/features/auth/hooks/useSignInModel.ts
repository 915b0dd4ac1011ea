import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useListAuthProvidersQuery, useRequestEmailCodeMutation } from '@data/api/generated';
import { selectIsOnline } from '@data/device/deviceSlice';
import type { IdentityProvider } from '@data/gateways/identity';
import { useAppSelector } from '@data/hooks';
import { selectProfile, type ProfileFields } from '@data/preferences/preferencesSlice';
import {
  useResolveProfileConflictMutation,
  useSignInWithCodeMutation,
  useSignInWithProviderMutation,
} from '@data/session/sessionApi';
import { selectSession } from '@data/session/sessionSlice';
import { selectConflictingProfile } from '@data/sync/syncSlice';
import { useGateways } from '@ui/shared/gateways';

/** Each function rejects with the error of its request. */
export interface EmailStepModel {
  step: 'email';
  initialEmail: string;
  isOnline: boolean;
  /** The providers that both this build and the server are configured for. */
  providers: IdentityProvider[];
  busyProvider: IdentityProvider | null;
  requestCode: (email: string) => Promise<void>;
  signInWithProvider: (provider: IdentityProvider) => Promise<unknown>;
}

export interface CodeStepModel {
  step: 'code';
  email: string;
  sentAtMs: number;
  isOnline: boolean;
  isVerifying: boolean;
  isResending: boolean;
  verifyCode: (code: string) => Promise<unknown>;
  resendCode: () => Promise<void>;
  changeEmail: () => void;
}

export interface ProfileStepModel {
  step: 'profile';
  accountProfile: ProfileFields;
  phoneProfile: ProfileFields;
  saveProfile: (fields: ProfileFields) => Promise<unknown>;
}

export type SignInModel = EmailStepModel | CodeStepModel | ProfileStepModel | { step: 'backup' };

export function useSignInModel(): SignInModel {
  const { clock, identity } = useGateways();
  const session = useAppSelector(selectSession);
  const isOnline = useAppSelector(selectIsOnline);
  const phoneProfile = useAppSelector(selectProfile);
  const accountProfile = useAppSelector(selectConflictingProfile);
  const [email, setEmail] = useState(session.status === 'expired' ? (session.email ?? '') : '');
  const [sentAtMs, setSentAtMs] = useState<number | null>(null);
  const [requestEmailCode, codeRequest] = useRequestEmailCodeMutation();
  const [signInWithCode, codeSignIn] = useSignInWithCodeMutation();
  const [signInWithProvider, providerSignIn] = useSignInWithProviderMutation();
  const [resolveProfileConflict] = useResolveProfileConflictMutation();

  // The profiles are compared after the session starts, and before the mutation ends.
  const isSignedIn =
    session.status === 'signedIn' && !codeSignIn.isLoading && !providerSignIn.isLoading;
  const { data: server } = useListAuthProvidersQuery(undefined, {
    skip: isSignedIn || !isOnline || identity.providers.length === 0,
  });
  const changeEmail = (): void => setSentAtMs(null);
  usePreventRemove(!isSignedIn && sentAtMs !== null, changeEmail);

  async function requestCode(address: string): Promise<void> {
    await requestEmailCode({ emailCodeRequest: { email: address } }).unwrap();
    setEmail(address);
    setSentAtMs(clock.now());
  }

  if (isSignedIn && accountProfile && phoneProfile) {
    return {
      step: 'profile',
      accountProfile,
      phoneProfile,
      saveProfile: fields => resolveProfileConflict(fields).unwrap(),
    };
  }
  if (isSignedIn) return { step: 'backup' };
  if (sentAtMs !== null) {
    return {
      step: 'code',
      email,
      sentAtMs,
      isOnline,
      isVerifying: codeSignIn.isLoading,
      isResending: codeRequest.isLoading,
      verifyCode: code => signInWithCode({ email, code }).unwrap(),
      resendCode: () => requestCode(email),
      changeEmail,
    };
  }
  return {
    step: 'email',
    initialEmail: email,
    isOnline,
    providers: identity.providers.filter(provider => server?.providers.includes(provider)),
    busyProvider: providerSignIn.isLoading ? (providerSignIn.originalArgs ?? null) : null,
    requestCode,
    signInWithProvider: provider => signInWithProvider(provider).unwrap(),
  };
}
