import { useEffect, useRef, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';

export interface SlidesProps {
  ids: string[];
  index: number;
  onIndex: (index: number) => void;
  width: number;
  height: number;
  /** `swiping` tells a drag's end from a tap, which a mouse reports alike. */
  slide: (id: string, index: number, swiping: () => boolean) => ReactElement;
}

/** Leaves an upward drag to the page. */
function sidewaysOnly(pan: CarouselPanGesture): void {
  pan.activeOffsetX([-10, 10]);
  pan.config.touchAction = 'pan-y';
}

export function SlidingPhotos({ ids, index, onIndex, width, height, slide }: SlidesProps): ReactElement {
  const carousel = useRef<CarouselRef>(null);
  const moving = useRef(false);
  const [first] = useState(index);

  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index) carousel.current?.scrollTo({ index, animated: true });
  }, [index]);

  return (
    <GestureHandlerRootView style={{ width, height }}>
      <Carousel
        ref={carousel}
        data={ids}
        loop={false}
        defaultIndex={first}
        itemSize={width}
        renderWindowSize={3}
        onConfigurePanGesture={sidewaysOnly}
        onScrollStart={() => (moving.current = true)}
        onSnapToItem={settled => {
          moving.current = false;
          onIndex(settled);
        }}
        renderItem={({ item, index: at }) => slide(item, at, () => moving.current)}
        style={{ width, height }}
      />
    </GestureHandlerRootView>
  );
}
