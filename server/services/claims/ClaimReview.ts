import type { Ruling, SupportClaimReply } from '@outgrown/rules/api/claims';
import { deliveryProblem } from '@outgrown/rules/claims';
import type { ClaimRepository } from '../../repositories/ClaimRepository';
import type { OrderView, OrderViews } from '../../repositories/OrderViews';
import { mapPage, type Page, type PageRequest } from '../../utils/paging';
import { badField, notAllowed, notFound, wrongState } from '../../utils/Refusal';
import type { OrderDeadlines } from '../orders/OrderDeadlines';
import { sideOf, summaryOf, timelineOf } from '../orders/orderReplies';
import type { OrderSteps } from '../orders/OrderSteps';

function forAgent(view: OrderView, agentId: string): SupportClaimReply {
  const { order, claim } = view;
  const to = claim?.status === 'open' ? order.ship_to : null;
  return {
    ...claim!,
    order: { ...summaryOf(view, undefined), timeline: timelineOf(view) },
    destination: to && `${to.city}, ${to.region} ${to.postal_code}`,
    own_order: sideOf(order, agentId) !== undefined,
  };
}

/** Support's work on claims. The routes admit agents only. */
export class ClaimReview {
  constructor(
    private readonly views: OrderViews,
    private readonly claims: ClaimRepository,
    private readonly deadlines: OrderDeadlines,
    private readonly steps: OrderSteps
  ) {}

  async queue(agentId: string, page: PageRequest): Promise<Page<SupportClaimReply>> {
    return mapPage(await this.views.withOpenClaims(page), view => forAgent(view, agentId));
  }

  async read(agentId: string, claimId: string): Promise<SupportClaimReply> {
    return forAgent(await this.viewOf(claimId), agentId);
  }

  async decide(agentId: string, claimId: string, ruling: Ruling): Promise<SupportClaimReply> {
    const { order: seen } = await this.viewOf(claimId);
    if (sideOf(seen, agentId)) throw notAllowed('This is your own order, so another agent must decide it.', 'own_order');

    await this.deadlines.withCurrent(seen, async (order, now) => {
      if (order.status !== 'claimed') throw wrongState('claim_decided', 'This claim has already been decided.');
      const problem = deliveryProblem(ruling, order);
      if (problem) throw badField('delivery_confirmed', problem, 'delivery_unconfirmed');

      const { decision, note, delivery_confirmed = false } = ruling;
      const status = decision === 'reject' ? 'rejected' : decision;
      await this.claims.decide(claimId, { status, note: note || null, delivery_confirmed, decided_by: agentId, decided_at: now });
      await this.steps.take(order, decision, now);
    });
    return this.read(agentId, claimId);
  }

  private async viewOf(claimId: string): Promise<OrderView> {
    const view = await this.views.ofClaim(claimId);
    if (!view) throw notFound('claim');
    return view;
  }
}
