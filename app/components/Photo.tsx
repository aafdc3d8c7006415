import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { usePhotoSource } from '../contexts/photoSource';
import { makeStyles } from '../contexts/theme';
import type { PhotoSize } from '../services/serverUrl';
import { Icon } from './Icon';
import { PlainView } from './Plain';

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
  /** Drawn over the photo, so it must be absolute. */
  children?: ReactNode;
}

// In a browser, a photo that arrives then lays out nothing but itself. The frame already clips it.
const FILL = { ...StyleSheet.absoluteFill, ...(Platform.OS === 'web' && { contain: 'size layout', overflow: 'visible' as const }) };

export function Photo({
  id,
  size = 'thumb',
  alt = '',
  restricted = false,
  fit = 'cover',
  placeholder = true,
  style,
  children,
}: PhotoProps): ReactElement {
  const styles = useStyles();
  const source = usePhotoSource(id, size, restricted);
  return (
    <PlainView style={[styles.frame, placeholder && styles.well, style]}>
      {placeholder && fit === 'cover' && <Icon name="image" color="chipBorder" />}
      {source && (
        <Image
          source={source}
          // On the web a source waits for a second render, with a layout and a paint of its own. A placeholder does not.
          placeholder={Platform.OS === 'web' ? source : undefined}
          alt={alt}
          accessibilityLabel={alt}
          accessible={!!alt}
          contentFit={fit}
          recyclingKey={id}
          cachePolicy={restricted ? 'none' : 'memory-disk'}
          // A browser watches each lazy image on every frame, and lists mount only what is near anyway.
          loading={size === 'thumb' ? 'eager' : 'lazy'}
          draggable={false}
          style={FILL}
        />
      )}
      {children}
    </PlainView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { position: 'relative', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  well: { backgroundColor: colors.well },
}));
