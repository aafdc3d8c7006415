import { create } from 'zustand';

/** A payment that was sent, and whose result this device has not seen. */
export interface OpenPayment {
  listingId: string;
  title: string;
  sentAt: number;
}

interface PaymentState {
  /** Those whose reply was lost, or that an earlier run of the app left behind. */
  interrupted: OpenPayment[];
  /** The pair whose Checkout is in front, and tells its own result. */
  inCheckout: string | null;
}

export const usePaymentStore = create<PaymentState>(() => ({ interrupted: [], inCheckout: null }));
