// A browser has no keychain, so the session lives in the site's own storage.
export { default as vault } from '@react-native-async-storage/async-storage';
