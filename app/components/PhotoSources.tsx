import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../contexts/theme';
import type { PhotoUploads } from '../utils/photoDraft';
import { Button, type ButtonProps } from './Button';

/** The two ways to add a photo. `large` makes them the form's opening move. */
export function PhotoSources({ uploads, large }: { uploads: PhotoUploads; large?: boolean }): ReactElement {
  const { t } = useTranslation('sell');
  const styles = useStyles();
  const look: Partial<ButtonProps> = { variant: 'secondary', compact: true, style: [styles.source, large && styles.large] };

  return (
    <View style={styles.row}>
      <Button {...look} icon="photo-camera" label={t('photos.take')} onPress={() => uploads.add('camera')} />
      <Button {...look} icon="photo-library" label={t('photos.choose', { count: uploads.max })} onPress={() => uploads.add('library')} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  source: { flexGrow: 1 },
  large: { flexBasis: 120, flexDirection: 'column', minHeight: 104, borderStyle: 'dashed', backgroundColor: colors.tint },
}));
