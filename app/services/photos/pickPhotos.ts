import type { PhotoPurpose } from '@outgrown/rules/states';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PhotoSource } from '../../utils/photoDraft';
import { currentSession } from '../session';

export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

const LONG_SIDE = 1600;
/** Whose form last opened a picker, and for what. */
const ASKER_KEY = 'outgrown.picker';

const askerFor = (purpose: PhotoPurpose): string => `${currentSession()?.userId} ${purpose}`;

/** Gives no photos if the picker was closed. A browser ignores `limit`. */
export async function pickPhotos(source: PhotoSource, limit: number, purpose: PhotoPurpose): Promise<PickedPhoto[] | 'denied'> {
  const camera = source === 'camera';
  const { granted } = await (camera ? requestCameraPermissionsAsync() : requestMediaLibraryPermissionsAsync());
  if (!granted) return 'denied';

  if (Platform.OS === 'android') await AsyncStorage.setItem(ASKER_KEY, askerFor(purpose));
  const { assets } = await (camera
    ? launchCameraAsync({ mediaTypes: 'images' })
    : launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: limit > 1, selectionLimit: limit, orderedSelection: true }));
  return assets ?? [];
}

/** Android may end the app while the camera is in front. This gives what was picked then, once, to the same kind of form. */
export async function recoverPhotos(purpose: PhotoPurpose): Promise<PickedPhoto[]> {
  if ((await AsyncStorage.getItem(ASKER_KEY)) !== askerFor(purpose)) return [];
  const result = await getPendingResultAsync();
  return (result && 'assets' in result && result.assets) || [];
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
