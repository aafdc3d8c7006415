import type { AccountServices } from './accounts';
import type { BrowseServices } from './browse';
import type { Core } from './Core';

export type DealServices = object;

export function wireDeals(_core: Core, _earlier: AccountServices & BrowseServices): DealServices {
  return {};
}
