import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Banner } from '../../components/Banner';
import { useBannerPermission } from '../../hooks/useDeviceBanners';

export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const { permission, ask } = useBannerPermission();
  // Android will ask a second time, but a first "no" is a denial all the same.
  const [asked, setAsked] = useState(false);
  const web = Platform.OS === 'web';

  if (permission === 'denied' || (permission === 'unasked' && asked && !web))
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        title={t('permission.deniedTitle')}
        message={web ? t('permission.deniedWeb') : t('permission.denied')}
        actions={web ? [] : [{ label: t('permission.settings'), onPress: () => void Linking.openSettings() }]}
      />
    );
  if (permission !== 'unasked') return null;

  const allow = { label: t('permission.allow'), onPress: () => void ask().finally(() => setAsked(true)) };
  return <Banner icon="notifications-none" title={t('permission.askTitle')} message={t('permission.ask')} actions={[allow]} />;
}
