import Toast from 'react-native-toast-message';

export interface ToastNews {
  message: string;
  title?: string;
  tone?: 'info' | 'success' | 'error';
  onPress?: () => void;
}

const SHOWN_MS = 4500;
let latest: { news: ToastNews; until: number } | undefined;

function present(news: ToastNews, forMs: number): void {
  latest = { news, until: Date.now() + forMs };
  Toast.show({ type: 'news', props: news, visibilityTime: forMs });
}

export const showToast = (news: ToastNews): void => present(news, SHOWN_MS);

export function hideToast(): void {
  latest = undefined;
  Toast.hide();
}

/** A sheet draws toasts above itself; one that is still due when the sheet closes moves to the screen below. */
export function carryToastOver(): void {
  if (latest && latest.until > Date.now()) present(latest.news, latest.until - Date.now());
}
