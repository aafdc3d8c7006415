import { idParams, pageOf } from '@outgrown/rules/api/common';
import { listing, listingChange, newListing, ownListingsQuery } from '@outgrown/rules/api/listings';
import type { Api } from '../http/Api';
import type { Services } from '../wiring/wireServices';

export function addListingRoutes(api: Api, { listingEditor: editor, listingReader: reader }: Services): void {
  const one = { params: idParams, response: { 200: listing } };

  api.post('/listings', { schema: { summary: 'List a pair', body: newListing, response: { 201: listing } } }, ({ userId, body }, reply) =>
    reply.createOnce(async () => reader.readOwn(await editor.publish(userId, body), userId))
  );

  api.get('/listings/:id', { schema: { summary: "A pair, with the viewer's standing", ...one } }, ({ userId, params }) =>
    reader.read(params.id, userId)
  );

  api.patch(
    '/listings/:id',
    { schema: { summary: 'Edit an active pair', body: listingChange, ...one } },
    async ({ userId, params, body }) => {
      await editor.edit(params.id, userId, body);
      return reader.readOwn(params.id, userId);
    }
  );

  api.delete('/listings/:id', { schema: { summary: 'Remove an active pair', params: idParams } }, async ({ userId, params }, reply) => {
    await editor.remove(params.id, userId);
    return reply.code(204).send();
  });

  api.get(
    '/me/listings',
    { schema: { summary: 'Your pairs, newest first', querystring: ownListingsQuery, response: { 200: pageOf(listing) } } },
    ({ userId, query }) => reader.listOwn(userId, query)
  );

  api.get('/me/listings/:id', { schema: { summary: 'One of your pairs, even if removed', ...one } }, ({ userId, params }) =>
    reader.readOwn(params.id, userId)
  );
}
