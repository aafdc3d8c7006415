import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Overlay } from '../../components/Overlay';
import { Photo } from '../../components/Photo';
import { darkTheme, space } from '../../utils/theme';
import { PhotoSwiper } from './PhotoSwiper';
import type { SlidesProps } from './SlidingPhotos';

interface PhotoViewerProps extends Pick<SlidesProps, 'ids' | 'index' | 'onIndex'> {
  title: string;
  onClose: () => void;
}

/** A pair's photos at full screen, for a close look at the wear. */
export function PhotoViewer({ title, onClose, ...photos }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation(['pair', 'common']);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [stage, setStage] = useState<LayoutRectangle>();
  const [zoomed, setZoomed] = useState(false);
  const turnTo = (index: number): void => {
    setZoomed(false);
    photos.onIndex(index);
  };

  return (
    <Overlay label={t('detail.photos')} onClose={onClose}>
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[styles.viewer, { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
      >
        <View style={styles.bar}>
          <IconButton
            icon={zoomed ? 'zoom-out' : 'zoom-in'}
            color="onScrim"
            label={zoomed ? t('detail.zoomOut') : t('detail.zoomIn')}
            onPress={() => setZoomed(!zoomed)}
          />
          <IconButton icon="close" color="onScrim" label={t('common:close')} onPress={onClose} />
        </View>
        <View style={styles.fill} onLayout={event => setStage(event.nativeEvent.layout)}>
          {stage && (
            <PhotoSwiper
              {...photos}
              onIndex={turnTo}
              width={stage.width}
              height={stage.height}
              zoom={{ zoomed, onZoom: setZoomed }}
              slide={(id, at) => (
                <Photo
                  id={id}
                  size="full"
                  fit="contain"
                  placeholder={false}
                  alt={t('detail.photo', { title, number: at + 1, count: photos.ids.length })}
                  style={styles.fill}
                />
              )}
            />
          )}
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewer: { flex: 1, backgroundColor: darkTheme.colors.page },
  bar: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm, padding: space.sm },
});
