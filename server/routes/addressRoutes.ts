import { address, addressChange, newAddress } from '@outgrown/rules/api/accounts';
import { idParams, pageOf, pageQuery } from '@outgrown/rules/api/common';
import type { Api } from '../http/Api';
import { shortListPage } from '../utils/shortListPage';
import type { Services } from '../wiring/wireServices';

export function addAddressRoutes(api: Api, { addresses }: Services): void {
  api.get(
    '/me/addresses',
    { schema: { summary: 'Your addresses, the default first', querystring: pageQuery, response: { 200: pageOf(address) } } },
    async request => shortListPage(await addresses.list(request.userId), request.query)
  );

  api.post('/me/addresses', { schema: { summary: 'Adds an address', body: newAddress, response: { 201: address } } }, (request, reply) =>
    reply.createOnce(() => addresses.add(request.userId, request.body))
  );

  api.patch(
    '/me/addresses/:id',
    { schema: { summary: 'Changes an address', params: idParams, body: addressChange, response: { 200: address } } },
    request => addresses.change(request.userId, request.params.id, request.body)
  );

  api.delete('/me/addresses/:id', { schema: { summary: 'Deletes an address', params: idParams } }, async (request, reply) => {
    await addresses.remove(request.userId, request.params.id);
    return reply.code(204).send();
  });
}
