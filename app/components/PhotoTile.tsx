import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { makeStyles, useTheme } from '../contexts/theme';
import type { PhotoDraft } from '../utils/photoDraft';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface PhotoTileProps {
  photo: PhotoDraft;
  number: number;
  cover?: boolean;
  onMakeCover?: () => void;
  onRemove: () => void;
}

export function PhotoTile({ photo, number, cover, onMakeCover, onRemove }: PhotoTileProps): ReactElement {
  const { t } = useTranslation('sell');
  const { colors } = useTheme();
  const styles = useStyles();
  const alt = t('photos.numbered', { number });
  const percent = Math.round((photo.progress ?? 0) * 100);

  return (
    <View style={styles.tile}>
      {photo.uri ? (
        <Image source={{ uri: photo.uri }} alt={alt} accessibilityLabel={alt} style={StyleSheet.absoluteFill} />
      ) : (
        <Photo id={photo.id} alt={alt} style={StyleSheet.absoluteFill} />
      )}
      {!!photo.failure && (
        <View style={styles.scrim}>
          <Icon name="error-outline" color="onScrim" />
        </View>
      )}
      {!photo.id && !photo.failure && (
        <View
          accessible
          role="progressbar"
          aria-label={t('photos.uploading', { number })}
          aria-valuenow={percent}
          aria-valuemin={0}
          aria-valuemax={100}
          style={styles.scrim}
        >
          <ActivityIndicator aria-hidden color={colors.onScrim} />
          <View style={[styles.progress, { width: `${percent}%` }]} />
        </View>
      )}
      {!!photo.id && cover && (
        <Text variant="caption" color="onPrimary" bold center maxFontSizeMultiplier={1.3} style={[styles.strip, styles.cover]}>
          {t('photos.cover')}
        </Text>
      )}
      {!!photo.id && onMakeCover && (
        <Tappable aria-label={t('photos.makeCoverOf', { number })} onPress={onMakeCover} style={styles.lower}>
          <Text variant="caption" color="onScrim" center maxFontSizeMultiplier={1.3} style={styles.strip}>
            {t('photos.makeCover')}
          </Text>
        </Tappable>
      )}
      <Tappable aria-label={t('photos.remove', { number })} onPress={onRemove} style={styles.corner}>
        <View style={styles.cross}>
          <Icon name="close" size={18} color="onScrim" />
        </View>
      </Tappable>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tile: { width: '31.4%', maxWidth: 112, aspectRatio: 1, overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.well },
  scrim: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 4, backgroundColor: colors.accent },
  lower: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  strip: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingVertical: 2, backgroundColor: colors.scrim },
  cover: { backgroundColor: colors.primary },
  corner: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: space.xs },
  cross: { padding: 3, borderRadius: radius.pill, backgroundColor: colors.scrim },
}));
