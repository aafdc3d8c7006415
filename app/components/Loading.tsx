import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../contexts/theme';
import { space } from '../utils/theme';

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator accessible aria-label={t('loading')} size="large" color={useTheme().colors.primary} style={styles.fill} />;
}

const styles = StyleSheet.create({ fill: { flexGrow: 1, padding: space.lg } });
