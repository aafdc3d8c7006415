import { carrierEvent, carrierReceipt } from '@outgrown/rules/api/orders';
import type { Api } from '../http/Api';
import { Refusal } from '../utils/Refusal';
import type { Services } from '../wiring/wireServices';

function readJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(bytes.toString());
  } catch {
    throw new Refusal(400, 'bad_input', 'The body is not valid JSON.');
  }
}

/** The signature covers the exact bytes, so nothing here is parsed until they are checked. */
export function addCarrierRoutes(scope: Api, { carrierUpdates }: Services): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
  scope.addHook('preValidation', async request => {
    const bytes = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
    carrierUpdates.verify(String(request.headers['outgrown-signature']), bytes);
    request.body = readJson(bytes);
  });

  const schema = { summary: 'A carrier’s update, signed in Outgrown-Signature', body: carrierEvent, response: { 200: carrierReceipt } };
  scope.post('/carrier/events', { config: { public: true }, schema }, async ({ body }) => ({
    orders_updated: await carrierUpdates.record(body),
  }));
}
