import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/theme';

interface PhotoSwiperProps {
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

/** Photos that change by a swipe or by the arrows. */
export function PhotoSwiper({ ids, index, onIndex, width, height, slide }: PhotoSwiperProps): ReactElement {
  const { t } = useTranslation('pair');
  const styles = useStyles();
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
        scrollEnabled={ids.length > 1}
        onConfigurePanGesture={sidewaysOnly}
        onScrollStart={() => (moving.current = true)}
        onSnapToItem={settled => {
          moving.current = false;
          onIndex(settled);
        }}
        renderItem={({ item, index: at }) => slide(item, at, () => moving.current)}
        style={{ width, height }}
      />
      {ids.length > 1 && (
        <View style={styles.controls}>
          <IconButton
            icon="chevron-left"
            color="onScrim"
            label={t('detail.previous')}
            disabled={index === 0}
            onPress={() => onIndex(index - 1)}
          />
          <Text variant="small" color="onScrim" bold aria-live="polite">
            {t('detail.position', { number: index + 1, count: ids.length })}
          </Text>
          <IconButton
            icon="chevron-right"
            color="onScrim"
            label={t('detail.next')}
            disabled={index === ids.length - 1}
            onPress={() => onIndex(index + 1)}
          />
          <View style={styles.pill} />
        </View>
      )}
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  controls: { position: 'absolute', right: space.sm, bottom: space.xs, zIndex: 1, flexDirection: 'row', alignItems: 'center' },
  // Drawn slimmer than the targets that it lies under.
  pill: { ...StyleSheet.absoluteFill, marginVertical: space.xs + 2, zIndex: -1, borderRadius: radius.pill, backgroundColor: colors.scrim },
}));
