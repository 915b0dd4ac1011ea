import type { TeamState } from './state';

export function registerLiveRoutes(state: TeamState): void {
  const { server } = state;

  server.router.addRoute('POST', '/live/ticket', ({ token }) => {
    const ticket = crypto.randomUUID();
    server.tickets.set(ticket, token);
    return { ticket };
  });
  server.listeners.socketAuthenticated.push(accountId => {
    for (const { userId, notice } of state.notices) {
      if (userId === accountId) server.sendLiveMessage(userId, { type: 'notice', notice });
    }
  });
  server.router.addRoute('GET', '/notices', ({ viewer }) =>
    state.notices.filter(({ userId }) => userId === viewer.id).map(({ notice }) => notice),
  );
  server.router.addRoute('DELETE', '/notices/:id', ({ viewer, params }) => {
    state.notices = state.notices.filter(
      ({ userId, notice }) => userId !== viewer.id || notice.id !== params.id,
    );
  });
}
