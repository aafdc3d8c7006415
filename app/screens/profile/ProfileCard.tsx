import type { Me } from '@outgrown/rules/api/accounts';
import { dollars } from '@outgrown/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Rating } from '../../components/Rating';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/theme';

export function ProfileCard({ me, onEdit }: { me: Me; onEdit: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();

  return (
    <>
      <View style={styles.row}>
        <Avatar user={me} size={64} />
        <View style={styles.words}>
          <Text variant="title">{me.display_name}</Text>
          <Rating user={me} />
        </View>
        <IconButton icon="edit" color="primary" label={t('profile.edit')} onPress={onEdit} />
      </View>
      <View style={[styles.row, styles.credit]}>
        <View style={styles.words}>
          <Text bold>{t('profile.credit')}</Text>
          <Text variant="small" color="quiet">
            {t('profile.creditHint')}
          </Text>
        </View>
        <Text variant="title" color="primary">
          {dollars(me.credit_cents, true)}
        </Text>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm + space.xs },
  words: { flex: 1 },
  credit: { padding: space.sm + space.xs, borderRadius: radius.md, backgroundColor: colors.page },
}));
