import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '../components/CountBadge';
import { Icon, type IconName } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { makeStyles } from '../contexts/theme';
import { useOffersBadge } from '../hooks/useOffersBadge';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Search: 'search',
  Sell: 'add-a-photo',
  Offers: 'local-offer',
  Profile: 'person',
};

interface TabProps {
  name: keyof TabRoutes;
  selected: boolean;
  count: number;
  onPress: () => void;
}

function Tab({ name, selected, count, onPress }: TabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`screens.${name}`);
  const color = selected ? 'primary' : 'quiet';

  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? t('withCount', { label, count }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.icon, selected && styles.selected]}>
        <Icon name={ICONS[name]} color={color} />
        <CountBadge count={count} style={styles.badge} />
      </View>
      <Text variant="caption" color={color} bold={selected} maxFontSizeMultiplier={1.4} numberOfLines={1}>
        {label}
      </Text>
    </Tappable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const waitingOffers = useOffersBadge();

  const tabs = state.routes.map((route, index) => {
    const selected = index === state.index;
    const open = (): void => {
      const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      // Merged, since the screen may just have changed its parameters in answer to the press.
      if (!selected && !press.defaultPrevented) navigation.navigate(route.name, undefined, { merge: true });
    };
    const name = route.name as keyof TabRoutes;
    return <Tab key={route.key} name={name} selected={selected} count={name === 'Offers' ? waitingOffers : 0} onPress={open} />;
  });

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.readable },
  tab: { flex: 1, minHeight: size.header, alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: space.xs },
  icon: { width: 56, height: 28, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  selected: { backgroundColor: colors.tint },
  badge: { top: -2, right: 4 },
}));
