import { appleAuth } from '@invertase/react-native-apple-authentication';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';
import { authorize } from 'react-native-app-auth';

import type { IdentityGateway, IdentityProvider, IdentityToken } from '@data/gateways/identity';

import type { BuildConfig, GoogleConfig } from './config';

// react-native-app-auth has no code for a dismissed browser. These are the messages of AppAuth's
// cancellation error on Android and, in any language, its domain and code on iOS.
const APP_AUTH_CANCELLATION = /User cancelled flow|org\.openid\.appauth\.general\D*-3\b/;

function isCancellation(error: unknown): boolean {
  const { code, message = '' } = error as { code?: string; message?: string };
  return (
    code === appleAuth.Error.CANCELED ||
    code === 'access_denied' ||
    APP_AUTH_CANCELLATION.test(message)
  );
}

async function requestAppleToken(rawNonce: string): Promise<IdentityToken> {
  const { identityToken } = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.EMAIL],
    nonce: rawNonce,
  });
  if (identityToken === null) {
    throw new Error('Sign in with Apple returned no identityToken');
  }
  // The library sends Apple the SHA-256 of the nonce, so that is what the token carries.
  return { idToken: identityToken, nonce: bytesToHex(sha256(strToU8(rawNonce))) };
}

async function requestGoogleToken(google: GoogleConfig, nonce: string): Promise<IdentityToken> {
  const { idToken } = await authorize({
    issuer: 'https://accounts.google.com',
    clientId: google.clientId,
    redirectUrl: `${google.redirectScheme}:/oauth2redirect`,
    scopes: ['openid', 'email'],
    additionalParameters: { nonce, prompt: 'select_account' },
  });
  return { idToken, nonce };
}

export function createIdentityGateway(
  { google, isAppleSignInEnabled }: Omit<BuildConfig, 'api'>,
  createNonce: () => string,
): IdentityGateway {
  const flows = new Map<IdentityProvider, (nonce: string) => Promise<IdentityToken>>();
  if (isAppleSignInEnabled) {
    flows.set('apple', requestAppleToken);
  }
  if (google) {
    flows.set('google', nonce => requestGoogleToken(google, nonce));
  }

  return {
    providers: [...flows.keys()],
    async requestIdentityToken(provider) {
      const requestToken = flows.get(provider);
      if (requestToken === undefined) {
        throw new Error(`Provider ${provider} is not configured in this build`);
      }
      try {
        return await requestToken(createNonce());
      } catch (error) {
        if (isCancellation(error)) {
          return null;
        }
        throw error;
      }
    },
  };
}
