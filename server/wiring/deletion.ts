import type { AccountServices } from './accounts';
import type { BrowseServices } from './browse';
import type { DealServices } from './deals';
import type { OrderServices } from './orders';
import type { Core } from './Core';

export type DeletionServices = object;

export function wireDeletion(_core: Core, _earlier: AccountServices & BrowseServices & DealServices & OrderServices): DeletionServices {
  return {};
}
