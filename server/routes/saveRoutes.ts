import { z } from 'zod';
import { id, pageOf, pageQuery } from '@outgrown/rules/api/common';
import { listing, savedIds } from '@outgrown/rules/api/listings';
import type { Api } from '../http/Api';
import type { Services } from '../wiring/wireServices';

const params = z.object({ listing_id: id });

export function addSaveRoutes(api: Api, { savedPairs, listingReader }: Services): void {
  api.get(
    '/saves',
    { schema: { summary: 'The pairs that you saved, latest first', querystring: pageQuery, response: { 200: pageOf(listing) } } },
    request => listingReader.listSaved(request.userId, request.query)
  );

  api.get('/saves/ids', { schema: { summary: 'The ids of all that you saved', response: { 200: savedIds } } }, async request => ({
    listing_ids: await savedPairs.ids(request.userId),
  }));

  api.put('/saves/:listing_id', { schema: { summary: 'Saves a pair', params } }, async (request, reply) => {
    await savedPairs.save(request.userId, request.params.listing_id);
    return reply.code(204).send();
  });

  api.delete('/saves/:listing_id', { schema: { summary: 'Stops saving a pair', params } }, async (request, reply) => {
    await savedPairs.unsave(request.userId, request.params.listing_id);
    return reply.code(204).send();
  });
}
