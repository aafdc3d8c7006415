import { setStringAsync } from 'expo-clipboard';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { serverUrl } from './serverUrl';

/** Opens the share sheet with a pair's link, or copies the link where there is no sheet. */
export async function sharePair({ id, title }: { id: string; title: string }): Promise<'offered' | 'copied'> {
  const link = `${serverUrl}/l/${id}`;
  // On Android expo-sharing takes only files, and Share drops `url`.
  if (Platform.OS === 'android') {
    await Share.share({ title, message: `${title}\n${link}` });
  } else if (await isAvailableAsync()) {
    await shareAsync(link, { dialogTitle: title }).catch((error: Error) => {
      // A browser reports a sheet closed without sharing as an error.
      if (error.name !== 'AbortError') throw error;
    });
  } else {
    if (!(await setStringAsync(link))) throw new Error('The clipboard refused the link');
    return 'copied';
  }
  return 'offered';
}
