import type { IdentityGateway, IdentityProvider } from '@data/gateways/identity';

import type { Backend } from './network';

export interface IdentityStandIn extends IdentityGateway {
  /** The address that the provider vouches for. Null simulates a cancelled dialog. */
  email: string | null;
}

export type IssueToken = (request: {
  provider: IdentityProvider;
  email: string;
  nonce: string;
}) => Promise<string>;

/** Obtains identity tokens from the local provider of `backend`. */
export function createTokenIssuer(backend: Backend): IssueToken {
  return async request => {
    const response = await backend.fetch(`${backend.apiUrl}/dev/identity-token`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(request),
    });
    if (!response.ok) {
      throw new Error(`POST /dev/identity-token returned status ${response.status}`);
    }
    const { idToken } = (await response.json()) as { idToken: string };
    return idToken;
  };
}

export function createIdentityStandIn(issueToken: IssueToken, email: string): IdentityStandIn {
  const identity: IdentityStandIn = {
    email,
    providers: ['apple', 'google'],
    async requestIdentityToken(provider) {
      if (identity.email === null) {
        return null;
      }
      const nonce = crypto.randomUUID();
      return { idToken: await issueToken({ provider, email: identity.email, nonce }), nonce };
    },
  };
  return identity;
}
