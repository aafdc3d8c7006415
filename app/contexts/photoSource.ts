import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { photoUrl, type PhotoSize } from '../services/serverUrl';
import { useSessionStore } from '../stores/sessionStore';

/** Where to load a photo from. A `restricted` one (a claim's) is asked for with the session's token. */
export function usePhotoSource(id: string | null | undefined, size: PhotoSize, restricted: boolean): ImageSource | null {
  const token = useSessionStore(state => (restricted ? state.session?.token : undefined));
  return useMemo(
    () => (id ? { uri: photoUrl(id, size), headers: token ? { Authorization: `Bearer ${token}` } : undefined } : null),
    [id, size, token]
  );
}
