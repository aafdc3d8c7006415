import type { PhotoPurpose } from '@outgrown/rules/states';
import { api } from '../api';
import { filePart } from './filePart';

/** Gives the stored photo's id. `onProgress` gets a share from 0 to 1. */
export async function uploadPhoto(uri: string, purpose: PhotoPurpose, onProgress: (share: number) => void): Promise<string> {
  const form = new FormData();
  form.append('file', await filePart(uri));
  const { id } = await api.post<{ id: string }>('/media', form, {
    params: { purpose },
    // On a phone axios would otherwise call the body a plain form, and Android would refuse to send it.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 120_000,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
  return id;
}
