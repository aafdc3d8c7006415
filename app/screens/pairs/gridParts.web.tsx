import type { CSSProperties, ReactElement, ReactNode, Ref } from 'react';
import type { GridParts } from './gridParts';
import { DRAW_DISTANCE } from './ScrollPace';
import { WebScroller } from './WebScroller';

interface CellProps {
  ref: Ref<HTMLDivElement>;
  index: number;
  style: CSSProperties;
  children: ReactNode;
}

// The browser then repaints only the row that changed.
const CONTAINED: CSSProperties = { contain: 'content' };

/** It needs no `onLayout`: a row changes size only with its pairs or the window, and FlashList measures after both. */
function Cell({ ref, index, style, children }: CellProps): ReactElement {
  return (
    <div ref={ref} data-cell={index} style={{ ...style, ...CONTAINED }}>
      {children}
    </div>
  );
}

export const gridParts: GridParts = { renderScrollComponent: WebScroller, CellRendererComponent: Cell, drawDistance: DRAW_DISTANCE };
