import type { AccountServices } from './accounts';
import type { Core } from './Core';

export type BrowseServices = object;

export function wireBrowse(_core: Core, _earlier: AccountServices): BrowseServices {
  return {};
}
