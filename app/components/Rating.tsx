import type { Person } from '@outgrown/rules/api/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../utils/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Rating({ user }: { user: Pick<Person, 'rating_avg' | 'rating_count'> }): ReactElement {
  const { t } = useTranslation('account');
  const stars = user.rating_avg?.toFixed(1);
  return (
    <View style={styles.row}>
      <Icon name={stars ? 'star' : 'star-border'} size={18} color={stars ? 'accent' : 'quiet'} />
      <Text variant="small" color="quiet" style={styles.words}>
        {stars ? t('profile.rating', { stars, count: user.rating_count }) : t('profile.unrated')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: space.xs }, words: { flex: 1 } });
