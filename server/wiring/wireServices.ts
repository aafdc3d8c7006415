import { type AccountServices, wireAccounts } from './accounts';
import { type BrowseServices, wireBrowse } from './browse';
import type { Core } from './Core';
import { type DealServices, wireDeals } from './deals';
import { type DeletionServices, wireDeletion } from './deletion';
import { type OrderServices, wireOrders } from './orders';
import { type PlatformServices, wirePlatform } from './platform';

export type Services = PlatformServices & AccountServices & BrowseServices & DealServices & OrderServices & DeletionServices;

/** Each domain may use those before it, and none after. */
export function wireServices(core: Core): Services {
  const accounts = wireAccounts(core);
  const browse = { ...accounts, ...wireBrowse(core) };
  const deals = { ...browse, ...wireDeals(core, browse) };
  const orders = { ...deals, ...wireOrders(core, deals) };
  return { ...orders, ...wireDeletion(core, orders), ...wirePlatform(core) };
}
