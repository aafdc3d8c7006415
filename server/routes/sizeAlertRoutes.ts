import { newSizeAlert, sizeAlert, sizeAlertChange } from '@outgrown/rules/api/alerts';
import { idParams, pageOf, pageQuery } from '@outgrown/rules/api/common';
import type { Api } from '../http/Api';
import { shortListPage } from '../utils/shortListPage';
import type { Services } from '../wiring/wireServices';

export function addSizeAlertRoutes(api: Api, { sizeAlerts }: Services): void {
  api.get(
    '/size-alerts',
    { schema: { summary: 'Your saved sizes, oldest first', querystring: pageQuery, response: { 200: pageOf(sizeAlert) } } },
    async request => shortListPage(await sizeAlerts.list(request.userId), request.query)
  );

  api.post('/size-alerts', { schema: { summary: 'Saves a size', body: newSizeAlert, response: { 201: sizeAlert } } }, (request, reply) =>
    reply.createOnce(() => sizeAlerts.add(request.userId, request.body))
  );

  api.patch(
    '/size-alerts/:id',
    {
      schema: {
        summary: 'Changes a saved size, or switches its alert',
        params: idParams,
        body: sizeAlertChange,
        response: { 200: sizeAlert },
      },
    },
    request => sizeAlerts.change(request.userId, request.params.id, request.body)
  );

  api.delete('/size-alerts/:id', { schema: { summary: 'Deletes a saved size', params: idParams } }, async (request, reply) => {
    await sizeAlerts.remove(request.userId, request.params.id);
    return reply.code(204).send();
  });
}
