import type { PaymentResult } from '@outgrown/rules/api/checkout';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect } from 'react';
import { api } from '../services/api';
import { forgetPayment, restorePayments } from '../services/payments';
import { queryKeys } from '../services/queryKeys';
import { usePaymentStore, type OpenPayment } from '../stores/paymentStore';
import { logFor } from '../utils/log';

const ASK_AGAIN_MS = 2000;

export type PaymentFate = { status: 'checking' } | { status: 'paid'; orderId: string } | { status: 'unpaid'; message: string | null };

/** Asks what became of a payment until the server knows. Asking never charges. */
export function usePaymentFate(payment: OpenPayment | undefined): PaymentFate | undefined {
  const { data } = useQuery({
    // Under `orders`, so that the live event of a late success overturns a "not charged".
    queryKey: [...queryKeys.orders, 'payment', payment],
    queryFn: ({ signal }) => api.get<PaymentResult>(`/listings/${payment?.listingId}/payment`, { signal }),
    enabled: !!payment,
    refetchInterval: ({ state }) => (!state.data || state.data.status === 'pending' ? ASK_AGAIN_MS : false),
    meta: { persist: false },
  });

  if (!payment) return undefined;
  if (!data || data.status === 'pending') return { status: 'checking' };
  if (data.order_id) return { status: 'paid', orderId: data.order_id };
  return { status: 'unpaid', message: data.status === 'failed' ? t('checkout:fate.unpaid.cutOff') : data.message };
}

/** The first interrupted payment that no open Checkout is already showing. */
export function useInterruptedPayment(): { payment: OpenPayment | undefined; forget: (listingId: string) => void } {
  useEffect(() => {
    restorePayments().catch(() => logFor('payments').warn('The payments under way could not be read'));
  }, []);
  const payment = usePaymentStore(({ interrupted, inCheckout }) => interrupted.find(({ listingId }) => listingId !== inCheckout));
  return { payment, forget: forgetPayment };
}
