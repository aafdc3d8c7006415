import { pageQuery } from '@outgrown/rules/api/common';
import { payoutAccount, payoutAccountRequest, payoutPage } from '@outgrown/rules/api/orders';
import type { Api } from '../http/Api';
import type { Services } from '../wiring/wireServices';

export function addPayoutRoutes(api: Api, { payouts }: Services): void {
  api.get(
    '/me/payouts',
    { schema: { summary: 'My payouts, newest first', querystring: pageQuery, response: { 200: payoutPage } } },
    ({ userId, query }) => payouts.list(userId, query)
  );

  api.get(
    '/me/payout-account',
    { schema: { summary: 'My payout account, and what is held, owed and sent', response: { 200: payoutAccount } } },
    ({ userId }) => payouts.account(userId)
  );

  api.put(
    '/me/payout-account',
    { schema: { summary: 'Open a payout account with the provider', body: payoutAccountRequest, response: { 200: payoutAccount } } },
    ({ userId, body }) => payouts.openAccount(userId, body.holder_name)
  );
}
