import type { Me } from '@outgrown/rules/api/accounts';
import { dollars } from '@outgrown/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Rating } from '../../components/Rating';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { useLayout } from '../../contexts/layout';
import { makeStyles } from '../../contexts/theme';

export function ProfileCard({ me, onEdit }: { me: Me; onEdit: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { largeText } = useLayout();
  const name = (
    <View>
      <Text variant="heading">{me.display_name}</Text>
      <Rating user={me} />
    </View>
  );

  return (
    <>
      <View style={styles.row}>
        <Avatar user={me} size={56} />
        <View style={styles.words}>{!largeText && name}</View>
        <IconButton icon="edit" color="primary" label={t('profile.edit')} onPress={onEdit} />
      </View>
      {largeText && name}
      <View style={styles.credit}>
        <SplitRow
          end={
            <Text variant="title" color="primary">
              {dollars(me.credit_cents, true)}
            </Text>
          }
        >
          <Text bold>{t('profile.credit')}</Text>
          <Text variant="small" color="quiet">
            {t('profile.creditHint')}
          </Text>
        </SplitRow>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, paddingLeft: space.sm + space.xs },
  credit: { padding: space.sm + space.xs, borderRadius: radius.md, backgroundColor: colors.page },
}));
