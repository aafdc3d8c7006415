import { idParams, pageQuery } from '@outgrown/rules/api/common';
import { inboxItem, inboxPage, readTargets } from '@outgrown/rules/api/inbox';
import type { Api } from '../http/Api';
import type { Services } from '../wiring/wireServices';

export function addInboxRoutes(api: Api, { inbox, sockets }: Services): void {
  sockets.attach(api.server);
  api.addHook('preClose', () => sockets.close());

  api.get(
    '/notifications',
    { schema: { summary: 'Your inbox, newest first, with its unread count', querystring: pageQuery, response: { 200: inboxPage } } },
    request => inbox.page(request.userId, request.query)
  );

  api.post(
    '/notifications/:id/read',
    { schema: { summary: 'Marks an item read', params: idParams, response: { 200: inboxItem } } },
    request => inbox.markRead(request.userId, request.params.id)
  );

  api.post(
    '/notifications/read',
    { schema: { summary: 'Marks the items about these targets read', body: readTargets } },
    async (request, reply) => {
      await inbox.markAllRead(request.userId, request.body.target_ids);
      return reply.code(204).send();
    }
  );

  api.post('/notifications/read-all', { schema: { summary: 'Marks every item read' } }, async (request, reply) => {
    await inbox.markAllRead(request.userId);
    return reply.code(204).send();
  });
}
