import { paymentResult, purchase, quote } from '@outgrown/rules/api/checkout';
import { idParams } from '@outgrown/rules/api/common';
import { order } from '@outgrown/rules/api/orders';
import type { Api } from '../http/Api';
import type { Services } from '../wiring/wireServices';

export function addCheckoutRoutes(api: Api, { quotes, checkout, orderReader }: Services): void {
  api.get(
    '/listings/:id/quote',
    { schema: { summary: 'What you would pay for a pair now', params: idParams, response: { 200: quote } } },
    ({ userId, params }) => quotes.quote(params.id, userId)
  );

  api.get(
    '/listings/:id/payment',
    { schema: { summary: 'What became of your last try at paying for a pair', params: idParams, response: { 200: paymentResult } } },
    ({ userId, params }) => checkout.result(params.id, userId)
  );

  // A pair has one order, so a repeat is recognised with or without an Idempotency-Key.
  api.post(
    '/orders',
    { schema: { summary: 'Pay for a pair; a repeat gives the same order', body: purchase, response: { 200: order, 201: order } } },
    async ({ userId, body }, reply) => {
      const { orderId, repeat } = await checkout.pay(userId, body);
      return reply.code(repeat ? 200 : 201).send(await orderReader.read(orderId, userId));
    }
  );
}
