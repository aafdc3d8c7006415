import type { PhotoPurpose } from '@outgrown/rules/states';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import type { PickedPhoto } from '../services/photos/pickPhotos';
import { uploadPhoto } from '../services/photos/uploadPhoto';
import { messageOf } from '../utils/ApiError';
import type { PhotoDraft, PhotoSource, PhotoUploads } from '../utils/photoDraft';

const loadPicker = (): Promise<typeof import('../services/photos/pickPhotos')> => import('../services/photos/pickPhotos');
const stored = (ids: string[] = []): PhotoDraft[] => ids.map(id => ({ key: id, id }));

interface Options {
  purpose: PhotoPurpose;
  /** With 1, a new photo replaces the old. */
  max: number;
  initialIds?: string[];
}

/** The photos of a form: picked, compressed and uploaded while the rest is being filled in. */
export function usePhotoUploads({ purpose, max, initialIds }: Options): PhotoUploads {
  const { t } = useTranslation('sell');
  const [photos, setPhotos] = useState(() => stored(initialIds));
  const [denied, setDenied] = useState<PhotoSource>();
  const [notice, setNotice] = useState<string>();

  const change = (key: string, to: Partial<PhotoDraft>): void =>
    setPhotos(all => all.map(photo => (photo.key === key ? { ...photo, ...to } : photo)));
  const remove = (key: string): void => setPhotos(all => all.filter(photo => photo.key !== key));

  async function send(key: string, uri: string): Promise<void> {
    change(key, { uri, progress: 0, failure: undefined });
    try {
      change(key, { id: await uploadPhoto(uri, purpose, progress => change(key, { progress })) });
    } catch (error) {
      change(key, { failure: messageOf(error) });
    }
  }

  async function take(picked: PickedPhoto[]): Promise<void> {
    const { compressPhoto } = await loadPicker();
    const added = picked.map(photo => ({ key: uuid(), photo }));
    setPhotos(all => [...(max === 1 ? [] : all), ...added.map(({ key }) => ({ key }))].slice(0, max));
    // One at a time: eight full-size photos decoded at once can exhaust a phone's memory.
    for (const { key, photo } of added) {
      try {
        void send(key, await compressPhoto(photo));
      } catch {
        remove(key);
        setNotice(t('photos.unreadable'));
      }
    }
  }

  const recover = useEffectEvent(async () => {
    const left = await (await loadPicker()).recoverPhotos(purpose);
    if (left.length > 0) await take(left);
  });
  // This also fetches the picker ahead, since a browser opens its file dialog only straight after the tap.
  useEffect(() => void recover().catch(() => undefined), []);

  async function add(source: PhotoSource): Promise<void> {
    const room = max === 1 ? 1 : max - photos.length;
    const picked = await (await loadPicker()).pickPhotos(source, room, purpose);
    setDenied(picked === 'denied' ? source : undefined);
    if (picked === 'denied' || picked.length === 0) return;
    setNotice(picked.length > room ? t('photos.tooMany', { max }) : undefined);
    await take(picked.slice(0, room));
  }

  const idList = photos.flatMap(photo => photo.id ?? []).join();
  const ids = useMemo(() => (idList ? idList.split(',') : []), [idList]);
  const failed = photos.filter(photo => photo.failure);
  const uploading = photos.some(photo => !photo.id && !photo.failure);

  return {
    photos,
    max,
    ids,
    uploading,
    problem: failed.length > 0 ? t('photos.fixFailed') : undefined,
    denied,
    notice,
    add: source => void add(source).catch(() => setNotice(t(source === 'camera' ? 'photos.noCamera' : 'photos.unreadable'))),
    retry: () => failed.forEach(({ key, uri }) => uri && void send(key, uri)),
    remove,
    moveFirst: key => setPhotos(all => [...all.filter(photo => photo.key === key), ...all.filter(photo => photo.key !== key)]),
  };
}
