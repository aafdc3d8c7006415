import { lazyScreen } from './lazyScreen';

export const SupportEntrance = /^\/support\b/.test(location.pathname)
  ? lazyScreen(() => import('../screens/support/SupportConsole'), 'SupportConsole')
  : null;
