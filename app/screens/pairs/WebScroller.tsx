import debounce from 'lodash.debounce';
import {
  memo,
  startTransition,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
  type Ref,
} from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollViewProps } from 'react-native';
import { PlainView } from '../../components/Plain';
import { putInReadingOrder } from './readingOrder';
import { ScrollPace, type Urgency } from './ScrollPace';

const REST_MS = 200;
// Contained and out of the flow, so that a new row lays out nothing beyond the grid.
const SCROLLER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  contain: 'strict',
  overflow: 'hidden auto',
  overflowAnchor: 'none',
  willChange: 'scroll-position',
};

/** What FlashList asks of its scroller when it is sent to an offset. */
interface Scroller {
  scrollTo: (to: { y: number; animated?: boolean }) => void;
}

function Scroll({ ref, onScroll, contentContainerStyle, children }: ScrollViewProps & { ref?: Ref<Scroller> }): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  const pace = useRef(new ScrollPace());
  const awaitRest = useRef<() => void>(undefined);
  const [drawn, setDrawn] = useState(0);

  useImperativeHandle(
    ref,
    () => ({ scrollTo: ({ y, animated }) => element.current?.scrollTo({ top: y, behavior: animated ? 'smooth' : 'instant' }) }),
    []
  );

  const draw = (y: number): void => {
    onScroll?.({ nativeEvent: { contentOffset: { x: 0, y } } } as NativeSyntheticEvent<NativeScrollEvent>);
    setDrawn(y);
  };
  const latestDraw = useRef(draw);
  // New results recycle rows as a scroll does, so any render is followed by a rest.
  useEffect(() => {
    latestDraw.current = draw;
    pace.current.drawn = drawn;
    awaitRest.current?.();
  });

  useEffect(() => {
    const grid = element.current!;
    let moving = false;
    const report = (y: number, urgency: Urgency | undefined): void => {
      if (urgency === 'now') latestDraw.current(y);
      // React draws a transition a few milliseconds at a time, between frames.
      if (urgency === 'soon') startTransition(() => latestDraw.current(y));
    };
    const atRest = debounce(() => {
      moving = false;
      // A screen that is covered has no layout, and reads as scrolled to the top.
      if (grid.clientHeight === 0) return;
      report(grid.scrollTop, pace.current.restAt(grid.scrollTop));
      putInReadingOrder(grid);
    }, REST_MS);
    awaitRest.current = atRest;

    // React and react-native-web trace each of these events through the whole app. They need only the first, which cancels a press.
    const onMove = (event: Event): void => {
      if (event.target !== grid) return;
      if (moving) event.stopPropagation();
      if (event.type === 'scrollend') return;
      moving = true;
      const y = grid.scrollTop;
      report(y, pace.current.moveTo(y));
      atRest();
    };
    const listening = new AbortController();
    for (const type of ['scroll', 'scrollend']) addEventListener(type, onMove, { capture: true, signal: listening.signal });
    addEventListener('keydown', ({ key }) => key === 'Tab' && putInReadingOrder(grid), { capture: true, signal: listening.signal });
    return () => {
      listening.abort();
      atRest.cancel();
    };
  }, []);

  return (
    <div ref={element} style={SCROLLER}>
      <PlainView style={contentContainerStyle}>{children}</PlainView>
    </div>
  );
}

/** The grid's scroller in a browser. It is wrapped in `memo` because FlashList calls a bare function as a render prop. */
export const WebScroller = memo(Scroll);
