import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { darkTheme, lightTheme } from './utils/theme';

const appId = process.env.APP_ID ?? 'app.outgrown';
const server = new URL(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost');
// A phone hands a web link to an app only for an https host that vouches for it under /.well-known.
const linkHost = server.protocol === 'https:' ? server.hostname : undefined;

const blue = lightTheme.colors.header;

const config: ExpoConfig = {
  name: 'Outgrown',
  slug: 'outgrown',
  scheme: 'outgrown',
  version: '0.1.0',
  icon: './assets/icon.png',
  primaryColor: blue,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-one-colour.png',
      backgroundColor: blue,
    },
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.RECEIVE_BOOT_COMPLETED'],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/l/' }],
          },
        ]
      : undefined,
  },
  web: { bundler: 'metro', output: 'single', lang: 'en', themeColor: blue, favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 140, backgroundColor: blue, dark: { backgroundColor: darkTheme.colors.page } },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: blue }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Outgrown uses the camera to photograph the shoes that you list or report.',
        photosPermission: 'Outgrown uses the photos that you choose for a listing, a claim or your profile.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
