import type { Purchase } from '@outgrown/rules/api/checkout';
import type { Order } from '@outgrown/rules/api/orders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { usePaymentStore, type OpenPayment } from '../stores/paymentStore';
import { ApiError, hasCode } from '../utils/ApiError';
import { logFor } from '../utils/log';
import { api } from './api';
import { currentSession } from './session';

const log = logFor('payments');

// A key for each payment, so that two browser tabs cannot overwrite each other's.
const prefix = (): string => `outgrown.payment.${currentSession()?.userId}.`;
const others = (listingId: string): OpenPayment[] => usePaymentStore.getState().interrupted.filter(open => open.listingId !== listingId);

/** Finds the payments that this account had under way when the app last closed. */
export async function restorePayments(): Promise<void> {
  usePaymentStore.setState({ interrupted: [] });
  const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix()));
  const stored = await AsyncStorage.multiGet(keys);
  usePaymentStore.setState({ interrupted: stored.flatMap(([, text]) => (text ? [JSON.parse(text) as OpenPayment] : [])) });
}

function drop(listingId: string, key: string): void {
  usePaymentStore.setState({ interrupted: others(listingId) });
  AsyncStorage.removeItem(key).catch(() => log.warn('A finished payment could not be forgotten'));
}

export const forgetPayment = (listingId: string): void => drop(listingId, prefix() + listingId);

/** Pays once, now or not at all. It is noted on the device first, so that its result is still found if the reply never comes. */
export async function sendPayment(purchase: Purchase, title: string): Promise<Order> {
  const payment: OpenPayment = { listingId: purchase.listing_id, title, sentAt: Date.now() };
  const key = prefix() + payment.listingId;
  usePaymentStore.setState({ interrupted: others(payment.listingId) });
  await AsyncStorage.setItem(key, JSON.stringify(payment));

  try {
    const order = await api.post<Order>('/orders', purchase);
    drop(payment.listingId, key);
    return order;
  } catch (error) {
    if (hasCode(error, 'offline') || (error instanceof ApiError && error.refused)) drop(payment.listingId, key);
    else usePaymentStore.setState({ interrupted: [...others(payment.listingId), payment] });
    throw error;
  }
}
