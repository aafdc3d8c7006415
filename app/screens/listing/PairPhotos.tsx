import type { Listing } from '@outgrown/rules/api/listings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Photo } from '../../components/Photo';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/theme';
import { darkTheme } from '../../utils/theme';
import { PhotoSwiper } from './PhotoSwiper';

/** The carousel, which opens to full screen. An edit that changes the photos needs a new `key`. */
export function PairPhotos({ listing, width, height }: { listing: Listing; width: number; height: number }): ReactElement {
  const { t } = useTranslation(['pair', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  const [stage, setStage] = useState<LayoutRectangle>();
  const { photo_ids: ids, title, status } = listing;
  const count = ids.length;
  const shared = { ids, index, onIndex: setIndex };

  return (
    <View style={{ width, height }}>
      <PhotoSwiper
        {...shared}
        width={width}
        height={height}
        slide={(id, at, swiping) => (
          <Tappable
            aria-label={t('detail.enlarge', { number: at + 1, count })}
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
      {status === 'sold' && (
        <Text variant="heading" color="onScrim" style={styles.sold}>
          {t('status.sold')}
        </Text>
      )}
      <Modal
        visible={enlarged}
        statusBarTranslucent
        supportedOrientations={['portrait', 'landscape']}
        aria-label={t('detail.photos')}
        onRequestClose={() => setEnlarged(false)}
      >
        <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <IconButton icon="close" color="onScrim" label={t('common:close')} onPress={() => setEnlarged(false)} style={styles.close} />
          <View style={styles.fill} onLayout={event => setStage(event.nativeEvent.layout)}>
            {stage && (
              <PhotoSwiper
                {...shared}
                width={stage.width}
                height={stage.height}
                slide={(id, at) => (
                  <Photo
                    id={id}
                    size="full"
                    fit="contain"
                    placeholder={false}
                    alt={t('detail.photo', { title, number: at + 1, count })}
                    style={styles.fill}
                  />
                )}
              />
            )}
          </View>
        </View>
      </Modal>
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
  viewer: { flex: 1, backgroundColor: darkTheme.colors.page },
  close: { alignSelf: 'flex-end', margin: space.sm },
}));
