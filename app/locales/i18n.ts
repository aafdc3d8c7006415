import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account.json';
import alerts from './en/alerts.json';
import browse from './en/browse.json';
import checkout from './en/checkout.json';
import common from './en/common.json';
import inbox from './en/inbox.json';
import offers from './en/offers.json';
import orders from './en/orders.json';
import pair from './en/pair.json';
import sell from './en/sell.json';
import type support from './en/support.json';

const en = { common, account, sell, browse, pair, alerts, offers, checkout, inbox, orders };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    // The support console adds its own text when it loads, so that phones do not carry it.
    resources: typeof en & { support: typeof support };
  }
}

void i18next.use(initReactI18next).init({
  resources: { en },
  lng: getLocales()[0].languageCode ?? 'en',
  supportedLngs: ['en'],
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React already draws text as text.
  interpolation: { escapeValue: false },
});
