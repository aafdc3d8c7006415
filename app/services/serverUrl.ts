import { Platform } from 'react-native';

export type PhotoSize = 'thumb' | 'full';

/** The web app talks to the server that served it; a phone app to the one named when it was built. */
export const serverUrl = new URL(Platform.OS === 'web' ? location.href : (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000'))
  .origin;

export const photoUrl = (id: string, size: PhotoSize): string => `${serverUrl}/media/${id}?size=${size}`;
