import { idParams, pageOf } from '@outgrown/rules/api/common';
import { counterOffer, negotiation, newOffer, offer, offersQuery, offersWaiting, withdrawQuery } from '@outgrown/rules/api/offers';
import type { Api } from '../http/Api';
import type { Services } from '../wiring/wireServices';

const ANSWERS = [
  ['accept', 'Accept an offer, which reserves the pair'],
  ['decline', 'Decline an offer'],
] as const;

export function addOfferRoutes(api: Api, { negotiations, offerReader: reader }: Services): void {
  api.post('/offers', { schema: { summary: 'Make an offer', body: newOffer, response: { 201: offer } } }, ({ userId, body }, reply) =>
    reply.createOnce(async () => reader.read(await negotiations.open(userId, body.listing_id, body.amount_cents), userId))
  );

  api.get(
    '/offers',
    { schema: { summary: 'Your offers, those that wait for you first', querystring: offersQuery, response: { 200: pageOf(offer) } } },
    ({ userId, query }) => reader.list(userId, query)
  );

  api.get('/offers/waiting', { schema: { summary: 'How many offers wait for you', response: { 200: offersWaiting } } }, ({ userId }) =>
    reader.waiting(userId)
  );

  api.get(
    '/offers/:id',
    { schema: { summary: 'An offer with its whole negotiation', params: idParams, response: { 200: negotiation } } },
    ({ userId, params }) => reader.negotiation(params.id, userId)
  );

  api.post(
    '/offers/:id/counter',
    { schema: { summary: 'Answer an offer with another amount', params: idParams, body: counterOffer, response: { 201: offer } } },
    ({ userId, params, body }, reply) =>
      reply.createOnce(async () => reader.read(await negotiations.counter(params.id, userId, body.amount_cents), userId))
  );

  for (const [action, summary] of ANSWERS) {
    api.post(`/offers/:id/${action}`, { schema: { summary, params: idParams, response: { 200: offer } } }, async ({ userId, params }) => {
      await negotiations[action](params.id, userId);
      return reader.read(params.id, userId);
    });
  }

  const summary = 'Withdraw your pending offer, or give up an accepted one';
  api.post(
    '/offers/:id/withdraw',
    { schema: { summary, params: idParams, querystring: withdrawQuery, response: { 200: offer } } },
    async ({ userId, params, query }) => {
      await negotiations.withdraw(params.id, userId, query.if_status);
      return reader.read(params.id, userId);
    }
  );
}
