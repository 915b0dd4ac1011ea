import { randomUUID } from 'node:crypto';

import { signInResultSchema } from '@data/api/responseSchemas';

import { createClient, createContractBackend, createEmail, requestCode, signIn } from './harness';

const backend = createContractBackend();
const anonymous = createClient(backend);
const PROFILE = { displayName: 'Sam Okafor', gender: 'female' } as const;

function verifyCode(email: string, code: string) {
  return anonymous.send('POST', '/auth/email/verify', { email, code });
}

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

async function createSocialSignIn(email: string) {
  const request = { provider: 'google', nonce: randomUUID() };
  const { idToken } = await anonymous.send<{ idToken: string }>('POST', '/dev/identity-token', {
    ...request,
    email,
  });
  return { ...request, idToken };
}

describe('email sign-in', () => {
  test('a code request returns no body, and so no token', async () => {
    const body = await anonymous.send('POST', '/auth/email/request', { email: createEmail() });
    expect(body).toBeNull();
  });

  test('a code opens a session for a new account without a profile', async () => {
    const email = createEmail();
    const result = await verifyCode(email, await requestCode(backend, email));
    expect(signInResultSchema.parse(result).account).toMatchObject({ email, profile: null });
  });

  test('an address ignores case and surrounding spaces', async () => {
    const first = await signIn(backend);
    const second = await signIn(backend, { email: ` ${first.email.toUpperCase()} ` });
    expect(second.account.id).toBe(first.account.id);
  });

  test('a malformed address is rejected', async () => {
    await expect(
      anonymous.send('POST', '/auth/email/request', { email: 'not an address' }),
    ).rejects.toMatchObject({ status: 422, code: 'validation_failed' });
  });

  test('a code works once', async () => {
    const email = createEmail();
    const code = await requestCode(backend, email);
    await verifyCode(email, code);
    await expect(verifyCode(email, code)).rejects.toMatchObject({
      status: 400,
      code: 'invalid_code',
    });
  });

  test('the right code fails after five wrong ones', async () => {
    const email = createEmail();
    const code = await requestCode(backend, email);
    for (let attempt = 0; attempt < 5; attempt++) {
      await expect(verifyCode(email, getWrongCode(code))).rejects.toMatchObject({
        code: 'invalid_code',
      });
    }
    await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('the sixth code request in an hour is refused with a waiting time', async () => {
    const email = createEmail();
    for (let count = 0; count < 5; count++) await requestCode(backend, email);
    await expect(requestCode(backend, email)).rejects.toMatchObject({
      status: 429,
      code: 'rate_limited',
      retryAfterSec: expect.any(Number),
    });
  });
});

describe('social sign-in', () => {
  test('the configured providers are listed', async () => {
    expect(await anonymous.send('GET', '/auth/providers')).toEqual({
      providers: ['apple', 'google'],
    });
  });

  test('a verified address links to the existing account', async () => {
    const { account, email } = await signIn(backend);
    const result = await anonymous.send('POST', '/auth/social', await createSocialSignIn(email));
    expect(signInResultSchema.parse(result).account).toEqual(account);
  });

  test('a token with another nonce is rejected', async () => {
    const body = { ...(await createSocialSignIn(createEmail())), nonce: randomUUID() };
    await expect(anonymous.send('POST', '/auth/social', body)).rejects.toMatchObject({
      status: 400,
      code: 'invalid_identity_token',
    });
  });
});

describe('account', () => {
  test('a request without a token is rejected', async () => {
    await expect(anonymous.send('GET', '/me')).rejects.toMatchObject({
      status: 401,
      code: 'unauthorized',
    });
  });

  test('a stored profile is returned to the next session', async () => {
    const { email } = await signIn(backend, { profile: PROFILE });
    expect((await signIn(backend, { email })).account.profile).toEqual(PROFILE);
  });

  test('a one-character name is rejected', async () => {
    const client = await signIn(backend);
    await expect(client.send('PUT', '/me', { ...PROFILE, displayName: 'S' })).rejects.toMatchObject(
      {
        code: 'validation_failed',
      },
    );
  });

  test('sign-out revokes only its own session', async () => {
    const first = await signIn(backend);
    const second = await signIn(backend, { email: first.email });
    await first.send('POST', '/auth/sign-out');
    await expect(first.send('GET', '/me')).rejects.toMatchObject({ code: 'unauthorized' });
    expect(await second.send('GET', '/me')).toEqual(second.account);
  });

  test('every session of a deleted account is told of the deletion', async () => {
    const first = await signIn(backend);
    const second = await signIn(backend, { email: first.email });
    await first.send('DELETE', '/me');
    await expect(second.send('GET', '/me')).rejects.toMatchObject({
      status: 401,
      code: 'account_deleted',
    });
  });

  test('the address of a deleted account gets a new account', async () => {
    const deleted = await signIn(backend, { profile: PROFILE });
    await deleted.send('DELETE', '/me');
    const { account } = await signIn(backend, { email: deleted.email });
    expect(account.id).not.toBe(deleted.account.id);
    expect(account.profile).toBeNull();
  });
});
