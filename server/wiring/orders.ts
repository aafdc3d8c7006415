import { AgentRepository } from '../repositories/AgentRepository';
import { ClaimRepository } from '../repositories/ClaimRepository';
import { OrderBook } from '../repositories/OrderBook';
import { OrderViews } from '../repositories/OrderViews';
import { PayoutRepository } from '../repositories/PayoutRepository';
import { ReviewRepository } from '../repositories/ReviewRepository';
import { Agents } from '../services/claims/Agents';
import { ClaimReview } from '../services/claims/ClaimReview';
import { CarrierUpdates } from '../services/orders/CarrierUpdates';
import { OrderDeadlines } from '../services/orders/OrderDeadlines';
import { OrderDesk } from '../services/orders/OrderDesk';
import { OrderRecords } from '../services/orders/OrderRecords';
import { OrderSteps } from '../services/orders/OrderSteps';
import { Payouts } from '../services/orders/Payouts';
import type { AccountServices } from './accounts';
import type { Core } from './Core';
import type { DealServices } from './deals';

export interface OrderServices {
  orderDesk: OrderDesk;
  orderDeadlines: OrderDeadlines;
  orderRecords: OrderRecords;
  carrierUpdates: CarrierUpdates;
  claimReview: ClaimReview;
  agents: Agents;
  payouts: Payouts;
}

export function wireOrders({ database, clock, settings, background }: Core, earlier: AccountServices & DealServices): OrderServices {
  const { escrow, notifier, orderReader, pairs, payments, photos, transferSender } = earlier;
  const book = new OrderBook(database);
  const views = new OrderViews(database);
  const claims = new ClaimRepository(database);
  const steps = new OrderSteps(book, pairs, escrow, notifier);
  const deadlines = new OrderDeadlines(database, book, claims, steps, clock);

  background.add('order deadlines', () => deadlines.pass());

  return {
    orderDesk: new OrderDesk(book, orderReader, deadlines, steps, claims, new ReviewRepository(database), photos),
    orderDeadlines: deadlines,
    orderRecords: new OrderRecords(book, claims),
    carrierUpdates: new CarrierUpdates(settings.carrierWebhookSecret, book, deadlines, steps, clock),
    claimReview: new ClaimReview(views, claims, deadlines, steps),
    agents: new Agents(new AgentRepository(database)),
    payouts: new Payouts(database, new PayoutRepository(database), deadlines, payments, transferSender),
  };
}
