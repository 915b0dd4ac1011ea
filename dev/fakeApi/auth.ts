import type { z } from 'zod';

import type {
  Account,
  AccountProfile,
  AuthProviders,
  EmailCodeRequest,
  EmailCodeVerification,
  SignInResult,
  SocialSignIn,
} from '@data/api/generated';
import { emailSchema } from '@data/session/emailSchema';
import { profileFormSchema } from '@domain/text';

import { ApiError } from './router';
import type { FakeServer } from './server';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_CODE_ATTEMPTS = 5;
const MAX_CODES_PER_HOUR = 5;
const HOUR_MS = 3_600_000;

interface SignInCode {
  code: string;
  expiresAtMs: number;
  attemptCount: number;
}

/** The claims of a token of the local identity provider. */
type Identity = Pick<SocialSignIn, 'provider' | 'nonce'> & { email: string };

export function validateInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError(422, 'validation_failed');
  return result.data;
}

function registerEmailRoutes(server: FakeServer): void {
  const { router, clock } = server;
  const codes = new Map<string, SignInCode>();

  router.addPublicRoute<EmailCodeRequest>('POST', '/auth/email/request', ({ body }) => {
    const email = validateInput(emailSchema, body.email);
    const waitTimesMs = server.mailbox
      .filter(mail => mail.to === email && mail.code !== null)
      .map(mail => Date.parse(mail.sentAt) + HOUR_MS - clock.now())
      .filter(waitMs => waitMs > 0);
    if (waitTimesMs.length >= MAX_CODES_PER_HOUR) {
      throw new ApiError(429, 'rate_limited', Math.ceil(waitTimesMs[0] / 1000));
    }
    const code = String(Math.floor(Math.random() * 1e6)).padStart(6, '0');
    codes.set(email, { code, expiresAtMs: clock.now() + CODE_LIFETIME_MS, attemptCount: 0 });
    server.sendMail({
      to: email,
      subject: 'Your Mezzala code',
      body: `Your code is ${code}`,
      code,
    });
    return new Response(null, { status: 202 });
  });

  router.addPublicRoute<EmailCodeVerification>(
    'POST',
    '/auth/email/verify',
    ({ body }): SignInResult => {
      const email = validateInput(emailSchema, body.email);
      const issued = codes.get(email);
      if (issued) issued.attemptCount += 1;
      const isValid =
        issued?.code === body.code &&
        issued.attemptCount <= MAX_CODE_ATTEMPTS &&
        clock.now() < issued.expiresAtMs;
      if (!isValid) throw new ApiError(400, 'invalid_code');
      codes.delete(email);
      return server.startSession(email);
    },
  );
}

function registerSocialRoutes(server: FakeServer): void {
  const { router } = server;
  const identities = new Map<string, Identity>();

  router.addPublicRoute('GET', '/auth/providers', (): AuthProviders => ({
    providers: ['apple', 'google'],
  }));

  router.addPublicRoute<Identity>('POST', '/dev/identity-token', ({ body }) => {
    const idToken = crypto.randomUUID();
    identities.set(idToken, body);
    return { idToken };
  });

  router.addPublicRoute<SocialSignIn>('POST', '/auth/social', ({ body }): SignInResult => {
    const identity = identities.get(body.idToken);
    if (identity?.provider !== body.provider || identity.nonce !== body.nonce) {
      throw new ApiError(400, 'invalid_identity_token');
    }
    identities.delete(body.idToken);
    return server.startSession(validateInput(emailSchema, identity.email));
  });
}

export function registerAuthRoutes(server: FakeServer): void {
  const { router } = server;
  registerEmailRoutes(server);
  registerSocialRoutes(server);
  router.addRoute('POST', '/auth/sign-out', ({ token }) => server.revokeSession(token));
  router.addRoute('GET', '/me', ({ viewer }): Account => viewer);
  router.addRoute<AccountProfile>('PUT', '/me', ({ viewer, body }): Account => {
    viewer.profile = validateInput(profileFormSchema, body);
    return viewer;
  });
  router.addRoute('DELETE', '/me', ({ viewer }) => server.deleteAccount(viewer.id));
}
