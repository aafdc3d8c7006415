import type { InboxItem } from '@outgrown/rules/api/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Photo } from '../../components/Photo';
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
      <View style={styles.picture}>
        <Photo id={item.cover_id} style={styles.photo} />
        <View style={[styles.kind, !item.read && styles.unreadKind]}>
          <Icon name={ICONS[item.kind]} size={14} color={item.read ? 'quiet' : 'onPrimary'} />
        </View>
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
  picture: { alignSelf: 'flex-start', marginTop: 2, marginRight: space.xs },
  photo: { width: 52, height: 52, borderRadius: radius.md },
  kind: {
    position: 'absolute',
    right: -space.sm,
    bottom: -space.sm,
    padding: space.xs,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  unreadKind: { backgroundColor: colors.primary },
  words: { flex: 1, gap: 2 },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
