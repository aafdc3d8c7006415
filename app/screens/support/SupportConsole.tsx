import i18next from 'i18next';
import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import support from '../../locales/en/support.json';

i18next.addResourceBundle('en', 'support', support);

export function SupportConsole(): ReactElement {
  return <Screen />;
}
