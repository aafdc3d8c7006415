import { ruling, supportClaim } from '@outgrown/rules/api/claims';
import { idParams, pageOf, pageQuery } from '@outgrown/rules/api/common';
import type { Api } from '../http/Api';
import type { Services } from '../wiring/wireServices';

const oneClaim = { params: idParams, response: { 200: supportClaim } };

/** The hook guards every route here. */
export function addSupportRoutes(scope: Api, { agents, claimReview }: Services): void {
  scope.addHook('preValidation', request => agents.admit(request.userId));

  scope.get(
    '/support/claims',
    { schema: { summary: 'Open claims, oldest first', querystring: pageQuery, response: { 200: pageOf(supportClaim) } } },
    ({ userId, query }) => claimReview.queue(userId, query)
  );

  scope.get('/support/claims/:id', { schema: { summary: 'One claim, with its order', ...oneClaim } }, ({ userId, params }) =>
    claimReview.read(userId, params.id)
  );

  scope.post(
    '/support/claims/:id/decision',
    { schema: { summary: 'Refund, credit or reject a claim', body: ruling, ...oneClaim } },
    ({ userId, params, body }) => claimReview.decide(userId, params.id, body)
  );
}
