import type { SizeAlert } from '@outgrown/rules/api/alerts';
import type { PairCard } from '@outgrown/rules/api/listings';
import { dollars } from '@outgrown/rules/money';
import { rungOf } from '@outgrown/rules/sizes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { StatePill } from '../../components/StatePill';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/theme';
import { wearersOf } from '../../utils/children';
import { equivalents, fitLabel } from '../../utils/pairWords';

/** What a parent looks for first: what it is, what it costs, and whom it fits. */
export function PairHeadline({ pair, savedSizes }: { pair: PairCard; savedSizes: SizeAlert[] }): ReactElement {
  const { t } = useTranslation('pair');
  const styles = useStyles();
  const { price_cents: price, shipping_cents: shipping } = pair;
  const rung = rungOf(pair);
  const { now, next } = wearersOf(pair, savedSizes);
  const fits = new Set(now.map(({ label: name }) => (name ? t('detail.fits', { name }) : t('detail.fitsSaved'))));
  const fitsNext = new Set(next.map(({ label: name }) => (name ? t('detail.nextFor', { name }) : t('detail.nextSaved'))));

  return (
    <Card>
      <View style={styles.name}>
        <Text variant="small" color="quiet" bold>
          {pair.brand}
        </Text>
        <Text variant="title" role="heading" aria-level={2}>
          {pair.title}
        </Text>
        <View style={styles.price}>
          <Text variant="hero" color={pair.status === 'sold' ? 'quiet' : 'primary'}>
            {dollars(price)}
          </Text>
          <Text variant="small" color="quiet">
            {shipping > 0 ? t('plusShipping', { shipping: dollars(shipping), total: dollars(price + shipping) }) : t('freeShipping')}
          </Text>
        </View>
        <View style={styles.badge}>
          <Icon name="verified-user" size={16} color="success" />
          <Text variant="small" color="success" style={styles.badgeWords}>
            {t('detail.protected')}
          </Text>
        </View>
      </View>
      <View style={styles.size}>
        <Icon name="straighten" color="primary" />
        <View style={styles.sizeWords}>
          <View style={styles.fits}>
            <Text variant="heading" style={styles.sizeName}>
              {fitLabel(pair)}
            </Text>
            {[...fits].map(label => (
              <StatePill key={label} tone="success" label={label} />
            ))}
            {[...fitsNext].map(label => (
              <StatePill key={label} tone="info" label={label} />
            ))}
          </View>
          <Text variant="small" color="quiet">
            {rung && equivalents(rung)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  name: { gap: 2 },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm, marginTop: space.xs },
  badge: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  badgeWords: { flex: 1 },
  size: { flexDirection: 'row', gap: space.sm + space.xs, paddingTop: space.sm + space.xs, borderTopWidth: 1, borderTopColor: colors.line },
  sizeWords: { flex: 1, gap: space.xs },
  fits: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  sizeName: { marginRight: space.xs },
}));
