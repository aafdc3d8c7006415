import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/theme';
import type { SlidesProps } from './SlidingPhotos';

const StillPhoto = ({ ids, index, slide }: SlidesProps): ReactElement => slide(ids[index] ?? '', index, () => false);

// The carousel outweighs every screen together, so a pair shows without it, and the arrows work even if it never comes.
const SlidingPhotos = lazy(() =>
  import('./SlidingPhotos').then(
    module => ({ default: module.SlidingPhotos }),
    () => ({ default: StillPhoto })
  )
);

/** Photos that change by a swipe or by the arrows. */
export function PhotoSwiper(props: SlidesProps): ReactElement {
  const { ids, index, onIndex, width, height } = props;
  const { t } = useTranslation('pair');
  const styles = useStyles();
  const still = <StillPhoto {...props} />;

  return (
    <View style={{ width, height }}>
      <Suspense fallback={still}>{ids.length > 1 || props.zoom ? <SlidingPhotos {...props} /> : still}</Suspense>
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
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  controls: { position: 'absolute', right: space.sm, bottom: space.xs, zIndex: 1, flexDirection: 'row', alignItems: 'center' },
  // Drawn slimmer than the targets that it lies under.
  pill: { ...StyleSheet.absoluteFill, marginVertical: space.xs + 2, zIndex: -1, borderRadius: radius.pill, backgroundColor: colors.scrim },
}));
