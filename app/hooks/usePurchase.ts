import type { Quote } from '@outgrown/rules/api/checkout';
import type { Listing } from '@outgrown/rules/api/listings';
import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { api } from '../services/api';
import { forgetPayment, sendPayment } from '../services/payments';
import { queryKeys } from '../services/queryKeys';
import { usePaymentStore } from '../stores/paymentStore';
import { hasCode, type ApiError } from '../utils/ApiError';
import { expectedQuote, quoteChanges } from '../utils/quoteChanges';
import { useAction } from './useAction';
import { usePaymentFate, type PaymentFate } from './useInterruptedPayments';
import { orderKey } from './useOrder';

const { quote: quotes, listing, offers, orders, me, saves, browse } = queryKeys;
const refreshes = [quotes, listing, offers, orders, me, saves, browse];

export interface PurchaseState {
  quote: UseQueryResult<Quote>;
  /** What differs from the last terms that the buyer saw. */
  changes: string[];
  /** Why the pair cannot be bought any more. */
  gone: ApiError | undefined;
  /** Set as soon as any source knows that the pair is this buyer's. */
  orderId: string | undefined;
  /** Of a payment whose reply was lost. */
  fate: PaymentFate | undefined;
  failure: Error | null;
  paying: boolean;
  /** The buyer has seen these terms, and any earlier failure. */
  review: (terms: Quote) => void;
  /** Pays on exactly these terms; the server refuses if they no longer hold. */
  pay: (terms: Quote, addressId: string, onSettled: () => void) => void;
}

export function usePurchase(listingId: string): PurchaseState {
  const client = useQueryClient();
  const quote = useQuery({
    queryKey: [...quotes, listingId],
    queryFn: ({ signal }) => api.get<Quote>(`/listings/${encodeURIComponent(listingId)}/quote`, { signal }),
    staleTime: 0,
    gcTime: 0,
  });

  const [viewed] = useState(() => client.getQueryData<Listing>([...listing, listingId]));
  const [seen, setSeen] = useState<Quote>();
  if (quote.data && !seen) setSeen(expectedQuote(quote.data, viewed));

  const payment = useAction({
    run: ({ terms, addressId }: { terms: Quote; addressId: string }) =>
      sendPayment(
        { listing_id: listingId, address_id: addressId, listing_version: terms.listing_version, charged_cents: terms.charged_cents },
        terms.pair.title
      ),
    // The order then opens with no wait.
    onSuccess: order => client.setQueryData(orderKey(order.id), order),
    refreshes,
    inlineError: true,
  });

  const interrupted = usePaymentStore(state => state.interrupted.find(open => open.listingId === listingId));
  const fate = usePaymentFate(interrupted);
  useFocusEffect(
    useCallback(() => {
      usePaymentStore.setState({ inCheckout: listingId });
      return () => usePaymentStore.setState(({ inCheckout }) => (inCheckout === listingId ? { inCheckout: null } : {}));
    }, [listingId])
  );

  const gone = hasCode(quote.error, 'just_sold') ? quote.error : undefined;
  const boughtAs = typeof gone?.body.order_id === 'string' ? gone.body.order_id : undefined;
  const orderId = payment.data?.id ?? boughtAs ?? (fate?.status === 'paid' ? fate.orderId : undefined);
  useEffect(() => {
    if (orderId) forgetPayment(listingId);
  }, [listingId, orderId]);

  const changes = seen && quote.data ? quoteChanges(seen, quote.data) : [];
  const explained = !!fate || (hasCode(payment.error, 'quote_changed') && changes.length > 0);

  return {
    quote,
    changes,
    gone,
    orderId,
    fate,
    failure: explained ? null : payment.error,
    paying: payment.isPending,
    review: terms => {
      setSeen(terms);
      payment.reset();
      if (fate?.status === 'unpaid') forgetPayment(listingId);
    },
    pay: (terms, addressId, onSettled) => payment.mutate({ terms, addressId }, { onSettled }),
  };
}
