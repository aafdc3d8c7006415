import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import type { PhotoUploads } from '../utils/photoDraft';
import { space } from '../utils/theme';
import { Banner } from './Banner';
import { Field, type FieldProps } from './Field';
import { PhotoSources } from './PhotoSources';
import { PhotoTile } from './PhotoTile';

interface PhotoFieldProps extends FieldProps {
  uploads: PhotoUploads;
  /** The first photo is the cover, and a tap on another makes it so. */
  withCover?: boolean;
}

export function PhotoField({ uploads, withCover, ...field }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation(['sell', 'common']);
  const { photos, max, denied, notice } = uploads;
  const failure = photos.find(photo => photo.failure)?.failure;
  const settings = [{ label: t('photos.openSettings'), onPress: () => void Linking.openSettings() }];
  const retry = [{ label: t('photos.retry'), onPress: uploads.retry }];

  return (
    <Field {...field}>
      {photos.length > 0 && (
        <View style={styles.row}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.key}
              photo={photo}
              number={index + 1}
              cover={withCover && index === 0}
              onMakeCover={withCover && index > 0 ? () => uploads.moveFirst(photo.key) : undefined}
              onRemove={() => uploads.remove(photo.key)}
            />
          ))}
        </View>
      )}
      {(photos.length < max || max === 1) && <PhotoSources uploads={uploads} large={withCover && photos.length === 0} />}
      {denied && <Banner tone="warning" message={t(`photos.denied.${denied}`)} actions={settings} />}
      {!!notice && <Banner tone="warning" message={notice} />}
      {!!failure && <Banner tone="error" title={t('photos.failed')} message={failure} actions={retry} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
