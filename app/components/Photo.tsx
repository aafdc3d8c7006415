import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePhotoSource } from '../contexts/photoSource';
import { makeStyles } from '../contexts/theme';
import type { PhotoSize } from '../services/serverUrl';
import { Icon } from './Icon';

interface PhotoProps {
  id: string | null | undefined;
  size?: PhotoSize;
  /** Left out, the photo is decoration. */
  alt?: string;
  /** A claim's photo, which needs the session's token. */
  restricted?: boolean;
  fit?: ImageContentFit;
  /** False shows whatever lies behind until the photo loads. */
  placeholder?: boolean;
  /** Gives the size and corners. */
  style?: StyleProp<ViewStyle>;
}

export function Photo({
  id,
  size = 'thumb',
  alt = '',
  restricted = false,
  fit = 'cover',
  placeholder = true,
  style,
}: PhotoProps): ReactElement {
  const styles = useStyles();
  const source = usePhotoSource(id, size, restricted);
  return (
    <View style={[styles.frame, placeholder && styles.well, style]}>
      {placeholder && fit === 'cover' && <Icon name="image" color="chipBorder" />}
      {source && (
        <Image
          source={source}
          alt={alt}
          accessibilityLabel={alt}
          accessible={!!alt}
          contentFit={fit}
          recyclingKey={id}
          cachePolicy={restricted ? 'none' : 'memory-disk'}
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  well: { backgroundColor: colors.well },
}));
