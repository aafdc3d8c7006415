import { useEffect, useRef, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import { Zoomable, type Zoom } from './Zoomable';

export interface SlidesProps {
  ids: string[];
  index: number;
  onIndex: (index: number) => void;
  width: number;
  height: number;
  /** `swiping` tells a drag's end from a tap, which a mouse reports alike. */
  slide: (id: string, index: number, swiping: () => boolean) => ReactElement;
  /** Lets the photo that is showing be zoomed. While it is, a drag moves about in it. */
  zoom?: Zoom;
}

/** Leaves an upward drag to the page. */
function sidewaysOnly(pan: CarouselPanGesture): void {
  pan.activeOffsetX([-10, 10]);
  pan.config.touchAction = 'pan-y';
}

export function SlidingPhotos({ ids, index, onIndex, width, height, slide, zoom }: SlidesProps): ReactElement {
  const carousel = useRef<CarouselRef>(null);
  const moving = useRef(false);
  const [first] = useState(index);

  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index) carousel.current?.scrollTo({ index, animated: true });
  }, [index]);

  const slides = (
    <Carousel
      scrollEnabled={!zoom?.zoomed}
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
  );

  return (
    <GestureHandlerRootView style={{ width, height }}>
      {zoom ? (
        <Zoomable {...zoom} width={width} height={height}>
          {slides}
        </Zoomable>
      ) : (
        slides
      )}
    </GestureHandlerRootView>
  );
}
