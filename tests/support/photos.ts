import sharp from 'sharp';
import type { PhotoPurpose } from '@outgrown/rules/states';
import { bodyOf, type Reachable } from './callApi';

/** A JPEG of one colour. */
export const drawPhoto = ({ width = 64, height = 48, colour = '#3f7fbf' } = {}) =>
  sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();

export function photoForm(bytes: Uint8Array, field = 'file') {
  const form = new FormData();
  form.append(field, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** Gives the photo's id. */
export async function uploadPhoto(server: Reachable, { token }: { token: string }, purpose: PhotoPurpose = 'listing', bytes?: Uint8Array) {
  const body = photoForm(bytes ?? (await drawPhoto()));
  return bodyOf(await server.call('POST', `/media?purpose=${purpose}`, { token, body }), 201).id as string;
}
