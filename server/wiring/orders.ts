import type { AccountServices } from './accounts';
import type { BrowseServices } from './browse';
import type { DealServices } from './deals';
import type { Core } from './Core';

export type OrderServices = object;

export function wireOrders(_core: Core, _earlier: AccountServices & BrowseServices & DealServices): OrderServices {
  return {};
}
