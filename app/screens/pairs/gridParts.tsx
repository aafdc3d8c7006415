import type { FlashListProps } from '@shopify/flash-list';

export type GridParts = Pick<FlashListProps<unknown>, 'renderScrollComponent' | 'CellRendererComponent' | 'drawDistance'>;

/** On a phone, FlashList's own parts serve. */
export const gridParts: GridParts = {};
