import type { IdentityGateway, IdentityToken } from '@data/gateways/identity';

import { requestJson } from '../devRoutes';
import type { Backend } from './network';

export interface IdentityStandIn extends IdentityGateway {
  /** The address that the provider vouches for. Null simulates a cancelled dialog. */
  email: string | null;
}

/** Obtains identity tokens from the local provider of `backend`. */
export function createIdentityStandIn(backend: Backend, email: string): IdentityStandIn {
  const identity: IdentityStandIn = {
    email,
    providers: ['apple', 'google'],
    async requestIdentityToken(provider) {
      if (identity.email === null) {
        return null;
      }
      const nonce = crypto.randomUUID();
      const body = { provider, email: identity.email, nonce };
      const { idToken } = await requestJson<IdentityToken>(backend, '/dev/identity-token', {
        body,
      });
      return { idToken, nonce };
    },
  };
  return identity;
}
