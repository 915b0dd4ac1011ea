export type IdentityProvider = 'apple' | 'google';

export interface IdentityToken {
  idToken: string;
  /** The value that the token's `nonce` claim must equal. */
  nonce: string;
}

export interface IdentityGateway {
  /** The providers that this build is configured for. */
  readonly providers: IdentityProvider[];
  /** Runs the OpenID Connect flow. Resolves with null when the player cancels it. */
  requestIdentityToken(provider: IdentityProvider): Promise<IdentityToken | null>;
}
