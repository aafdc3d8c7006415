import { newClaim } from '@outgrown/rules/api/claims';
import { idParams, pageOf } from '@outgrown/rules/api/common';
import { claim, order, orderQuery, orderSummary, review, shipment } from '@outgrown/rules/api/orders';
import type { Api } from '../http/Api';
import type { Services } from '../wiring/wireServices';

const oneOrder = { params: idParams, response: { 200: order } };

const PLAIN_ACTIONS = [
  ['receive', 'As the buyer, confirm that the pair arrived, which starts the days to report a problem'],
  ['complete', 'As the buyer, release the payment for a delivered order'],
  ['cancel', 'As the seller, cancel an order that has not shipped and refund the buyer'],
] as const;

export function addOrderRoutes(api: Api, { orderDesk }: Services): void {
  api.get(
    '/orders',
    { schema: { summary: 'My orders, newest first', querystring: orderQuery, response: { 200: pageOf(orderSummary) } } },
    ({ userId, query }) => orderDesk.list(userId, query.role, query)
  );

  api.get('/orders/:id', { schema: { summary: 'One order, with its timeline and claim', ...oneOrder } }, ({ userId, params }) =>
    orderDesk.read(userId, params.id)
  );

  api.post(
    '/orders/:id/ship',
    { schema: { summary: 'As the seller, add the tracking or correct it', body: shipment, ...oneOrder } },
    ({ userId, params, body }) => orderDesk.ship(userId, params.id, body)
  );

  for (const [action, summary] of PLAIN_ACTIONS) {
    api.post(`/orders/:id/${action}`, { schema: { summary, ...oneOrder } }, ({ userId, params }) => orderDesk[action](userId, params.id));
  }

  api.post(
    '/orders/:id/review',
    { schema: { summary: 'As the buyer, rate the seller of a completed order', body: review, ...oneOrder } },
    ({ userId, params, body }) => orderDesk.rate(userId, params.id, body.stars)
  );

  api.post(
    '/claims',
    { schema: { summary: 'As the buyer, report a problem, which freezes the payout', body: newClaim, response: { 201: claim } } },
    ({ userId, body }, reply) => reply.createOnce(() => orderDesk.claim(userId, body))
  );
}
