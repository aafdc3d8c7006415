import type { InboxItem } from '@outgrown/rules/api/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/theme';
import { momentText } from '../../utils/moments';

const ICONS: Record<InboxItem['kind'], IconName> = {
  size_match: 'straighten',
  price_change: 'storefront',
  offer: 'local-offer',
  order: 'local-shipping',
  claim: 'verified-user',
};

export function InboxRow({ item, now, onPress }: { item: InboxItem; now: number; onPress: () => void }): ReactElement {
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const when = momentText(item.created_at, now);
  const spoken = t('item', { title: item.title, body: item.body, when });

  return (
    <Tappable aria-label={item.read ? spoken : t('unreadItem', { item: spoken })} onPress={onPress} style={styles.row}>
      <View style={[styles.tile, !item.read && styles.unreadTile]}>
        <Icon name={ICONS[item.kind]} size={20} color={item.read ? 'quiet' : 'primary'} />
      </View>
      <View style={styles.words}>
        <Text bold={!item.read}>{item.title}</Text>
        <Text variant="small" color={item.read ? 'quiet' : 'text'}>
          {item.body}
        </Text>
        <Text variant="caption" color="quiet">
          {when}
        </Text>
      </View>
      {!item.read && <View style={styles.dot} />}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.readable,
    gap: space.sm + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.card,
  },
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, backgroundColor: colors.well },
  unreadTile: { backgroundColor: colors.tint },
  words: { flex: 1, gap: 2 },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
