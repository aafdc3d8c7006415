import type { Me } from '@outgrown/rules/api/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/FormSheet';
import { PhotoField } from '../../components/PhotoField';
import { useNameForm } from '../../hooks/useNameForm';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { useUploadWait } from '../../hooks/useUploadWait';
import { avatarPhotoId } from '../../utils/avatar';
import { NameField } from './NameField';

export function EditProfileSheet({ me, onClose }: { me: Me; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const current = avatarPhotoId(me);
  const uploads = usePhotoUploads({ purpose: 'avatar', max: 1, initialIds: current ? [current] : [] });
  const { form, submit, busy, error } = useNameForm(me.display_name, onClose);
  const [pressed, setPressed] = useState(false);
  const newPhoto = uploads.photos[0]?.key !== current;

  const { waiting, wait } = useUploadWait(uploads, save);
  function save(): void {
    setPressed(true);
    if (uploads.uploading) wait();
    else if (!uploads.problem) submit(newPhoto ? { avatar_id: uploads.ids[0] ?? null } : {});
  }

  return (
    <FormSheet
      title={t('profile.edit')}
      onClose={onClose}
      changed={form.formState.isDirty || newPhoto}
      error={error}
      submit={{ label: t('common:save'), busy: busy || waiting, onPress: save }}
    >
      <NameField form={form} onSubmit={save} />
      <PhotoField label={t('profile.photo')} uploads={uploads} error={pressed ? uploads.problem : null} />
    </FormSheet>
  );
}
