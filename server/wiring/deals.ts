import { AttemptRepository } from '../repositories/AttemptRepository';
import { AuditRepository } from '../repositories/AuditRepository';
import { LedgerRepository } from '../repositories/LedgerRepository';
import { ListingRepository } from '../repositories/ListingRepository';
import { ListingViews } from '../repositories/ListingViews';
import { LocalProviderRepository } from '../repositories/LocalProviderRepository';
import { OfferRepository } from '../repositories/OfferRepository';
import { OfferViews } from '../repositories/OfferViews';
import { OrderBook } from '../repositories/OrderBook';
import { OrderViews } from '../repositories/OrderViews';
import { TransferRepository } from '../repositories/TransferRepository';
import { Audit } from '../services/audit/Audit';
import { AttemptOutcomes } from '../services/checkout/AttemptOutcomes';
import { Charging } from '../services/checkout/Charging';
import { Checkout } from '../services/checkout/Checkout';
import { Quotes } from '../services/checkout/Quotes';
import { Escrow } from '../services/ledger/Escrow';
import { Ledger } from '../services/ledger/Ledger';
import { TransferSender } from '../services/ledger/TransferSender';
import { ListingEditor } from '../services/listings/ListingEditor';
import { ListingReader } from '../services/listings/ListingReader';
import { Dealings } from '../services/offers/Dealings';
import { Negotiations } from '../services/offers/Negotiations';
import { OfferDeadlines } from '../services/offers/OfferDeadlines';
import { OfferEndings } from '../services/offers/OfferEndings';
import { OfferNews } from '../services/offers/OfferNews';
import { OfferReader } from '../services/offers/OfferReader';
import { OrderReader } from '../services/orders/OrderReader';
import { LocalPaymentService } from '../services/payment/LocalPaymentService';
import type { PaymentService } from '../services/payment/PaymentService';
import { withTimeLimit } from '../services/payment/withTimeLimit';
import type { AccountServices } from './accounts';
import type { BrowseServices } from './browse';
import type { Core } from './Core';

export interface DealServices {
  pairs: ListingRepository;
  listingEditor: ListingEditor;
  listingReader: ListingReader;
  negotiations: Negotiations;
  offerReader: OfferReader;
  dealings: Dealings;
  quotes: Quotes;
  checkout: Checkout;
  orderReader: OrderReader;
  payments: PaymentService;
  ledger: Ledger;
  escrow: Escrow;
  transferSender: TransferSender;
  audit: Audit;
}

export function wireDeals(core: Core, earlier: AccountServices & BrowseServices): DealServices {
  const { database, clock, logger, background, overrides } = core;
  const { notifier, accounts } = earlier;

  const pairs = new ListingRepository(database, earlier.listingsChanged);
  const listingViews = new ListingViews(database);
  const offers = new OfferRepository(database);
  const attempts = new AttemptRepository(database);
  const transfers = new TransferRepository(database);
  const orders = new OrderBook(database);

  const local = new LocalPaymentService(new LocalProviderRepository(database));
  const payments = withTimeLimit(overrides.payment?.(local) ?? local);
  const ledger = new Ledger(new LedgerRepository(database), clock);
  const escrow = new Escrow(ledger, transfers, clock);
  const transferSender = new TransferSender(database, transfers, ledger, payments, notifier, clock, logger);

  const news = new OfferNews(notifier);
  const endings = new OfferEndings(offers, pairs, news, clock);
  const deadlines = new OfferDeadlines(database, pairs, offers, endings, news, clock);

  const quotes = new Quotes(deadlines, attempts, orders, listingViews, payments);
  const outcomes = new AttemptOutcomes(attempts, pairs, orders, escrow, endings, notifier, clock);
  const charging = new Charging(database, attempts, deadlines, outcomes, payments, clock, logger);

  background.add('unfinished payments', () => charging.checkDue());
  background.add('offer deadlines', () => deadlines.applyDue());
  // Added after every domain's jobs, so that a single pass also sends what their deadlines have made owed.
  core.onStart(() => background.add('owed transfers', () => transferSender.sendDue()));

  return {
    pairs,
    listingEditor: new ListingEditor(database, pairs, deadlines, endings, earlier, clock),
    listingReader: new ListingReader(listingViews, deadlines, clock),
    negotiations: new Negotiations(database, offers, pairs, deadlines, endings, news, accounts, clock),
    offerReader: new OfferReader(new OfferViews(database), deadlines),
    dealings: new Dealings(pairs, transfers, deadlines, endings),
    quotes,
    checkout: new Checkout(database, attempts, pairs, deadlines, quotes, ledger, escrow, charging, outcomes, earlier),
    orderReader: new OrderReader(new OrderViews(database), !payments.movesRealMoney),
    payments,
    ledger,
    escrow,
    transferSender,
    audit: new Audit(database, new AuditRepository(database)),
  };
}
