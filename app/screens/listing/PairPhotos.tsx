import type { PairCard } from '@outgrown/rules/api/listings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Photo } from '../../components/Photo';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/theme';
import { PhotoSwiper } from './PhotoSwiper';
import { PhotoViewer } from './PhotoViewer';

interface PairPhotosProps {
  pair: PairCard;
  ids: string[];
  width: number;
  height: number;
}

/** The carousel, which opens to full screen. Other photos need a new `key`. */
export function PairPhotos({ pair, ids, width, height }: PairPhotosProps): ReactElement {
  const { t } = useTranslation('pair');
  const styles = useStyles();
  const [index, setIndex] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  const shared = { ids, index, onIndex: setIndex };

  return (
    <View style={{ width, height }}>
      <PhotoSwiper
        {...shared}
        width={width}
        height={height}
        slide={(id, at, swiping) => (
          <Tappable
            aria-label={t('detail.enlarge', { number: at + 1, count: ids.length })}
            aria-hidden={at !== index}
            tabIndex={at === index ? 0 : -1}
            onPress={() => setEnlarged(!swiping())}
            style={styles.fill}
          >
            {/* The grid has already loaded the cover's thumbnail, which fills in until the full photo comes. */}
            {at === 0 && <Photo id={id} style={StyleSheet.absoluteFill} />}
            <Photo id={id} size="full" placeholder={at > 0} style={styles.fill} />
          </Tappable>
        )}
      />
      {pair.status === 'sold' && (
        <Text variant="heading" color="onScrim" style={styles.sold}>
          {t('status.sold')}
        </Text>
      )}
      {enlarged && <PhotoViewer {...shared} title={pair.title} onClose={() => setEnlarged(false)} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  fill: { flex: 1 },
  sold: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
}));
