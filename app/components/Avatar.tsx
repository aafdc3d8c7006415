import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../contexts/theme';
import { avatarPhotoId } from '../utils/avatar';
import { Photo } from './Photo';
import { Text } from './Text';

interface AvatarProps {
  user: { display_name: string; avatar_url?: string | null };
  size?: number;
}

export function Avatar({ user, size = 40 }: AvatarProps): ReactElement {
  const styles = useStyles();
  const disc = [styles.disc, { width: size, height: size }];
  const photoId = avatarPhotoId(user);
  if (photoId) return <Photo id={photoId} style={disc} />;

  return (
    <View aria-hidden style={disc}>
      <Text color="primary" bold allowFontScaling={false} style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}>
        {[...user.display_name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, backgroundColor: colors.tint },
}));
