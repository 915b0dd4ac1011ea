import type { AccountProfile } from '@data/api/generated';

import type { TestLogin } from '../devRoutes';
import type { FakeServer } from './server';

function createTestLogin(server: FakeServer, email: string, profile: AccountProfile): TestLogin {
  const { token, account } = server.startSession(email);
  account.profile ??= profile;
  return { ...account.profile, email, token, accountId: account.id, fixtures: [] };
}

/** The routes that the development server adds. The fake has no demo team. */
export function registerDevRoutes(server: FakeServer): void {
  server.router.addPublicRoute('GET', '/dev/mailbox', ({ query }) =>
    server.mailbox.filter(mail => !query.has('to') || mail.to === query.get('to')),
  );
  server.router.addPublicRoute('GET', '/dev/test-logins', () => ({
    admin: createTestLogin(server, 'admin@example.com', {
      displayName: 'Alex Moreno',
      gender: 'male',
    }),
    player: createTestLogin(server, 'player@example.com', {
      displayName: 'Sam Okafor',
      gender: 'female',
    }),
  }));
}
