import type { Announcement, AnnouncementCreation } from '@data/api/generated';
import { announcementFormSchema } from '@data/teams/forms';

import { validateInput } from '../auth';
import { listOtherMemberIds, paginate, type TeamState } from './state';

export function registerFeedRoutes(state: TeamState): void {
  const { router } = state.server;

  router.addRoute('GET', '/teams/:teamId/feed', ({ viewer, params, query }) =>
    paginate(state.authorize(params.teamId, viewer.id).feed, query),
  );
  router.addRoute<AnnouncementCreation>(
    'POST',
    '/teams/:teamId/announcements',
    ({ viewer, params, body }) => {
      const team = state.authorize(params.teamId, viewer.id, 'admin');
      const storedEntry = team.feed.find(({ id }) => id === body.id);
      if (storedEntry) return storedEntry;
      const announcement: Announcement = {
        ...validateInput(announcementFormSchema, body),
        kind: 'announcement',
        id: body.id,
        author: state.getPlayer(viewer.id),
        createdAt: state.getNow(),
      };
      team.feed.unshift(announcement);
      state.publishChange(team, 'feed');
      state.sendNotices(
        team,
        listOtherMemberIds(team, viewer.id),
        'announcementPosted',
        announcement.body,
      );
      return announcement;
    },
  );
  router.addRoute('DELETE', '/teams/:teamId/announcements/:id', ({ viewer, params }) => {
    const team = state.authorize(params.teamId, viewer.id, 'admin');
    team.feed = team.feed.filter(({ id }) => id !== params.id);
    state.publishChange(team, 'feed');
  });
}
