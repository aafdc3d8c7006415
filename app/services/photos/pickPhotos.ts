import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import type { PhotoSource } from '../../utils/photoDraft';

export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

const LONG_SIDE = 1600;

/** Gives no photos if the picker was closed. A browser ignores `limit`. */
export async function pickPhotos(source: PhotoSource, limit: number): Promise<PickedPhoto[] | 'denied'> {
  const camera = source === 'camera';
  const { granted } = await (camera ? requestCameraPermissionsAsync() : requestMediaLibraryPermissionsAsync());
  if (!granted) return 'denied';

  const { assets } = await (camera
    ? launchCameraAsync({ mediaTypes: 'images' })
    : launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: limit > 1, selectionLimit: limit, orderedSelection: true }));
  return assets ?? [];
}

/** Always re-encodes, even a small photo: an iPhone's may be HEIC, which the server cannot read. Gives the JPEG's address. */
export async function compressPhoto({ uri, width, height }: PickedPhoto): Promise<string> {
  const editing = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > LONG_SIDE) editing.resize(width > height ? { width: LONG_SIDE } : { height: LONG_SIDE });
    const image = await editing.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 }).finally(() => image.release());
    return saved.uri;
  } finally {
    editing.release();
  }
}
