import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '../contexts/online';
import { space } from '../utils/theme';
import { Banner } from './Banner';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  return useOnline() ? null : <Banner tone="warning" icon="cloud-off" message={t('offline.banner')} style={styles.strip} />;
}

const styles = StyleSheet.create({ strip: { borderRadius: 0, paddingVertical: space.sm, paddingHorizontal: space.md } });
