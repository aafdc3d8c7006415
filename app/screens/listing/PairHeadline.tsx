import type { SizeAlert } from '@outgrown/rules/api/alerts';
import type { Listing } from '@outgrown/rules/api/listings';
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
export function PairHeadline({ listing, savedSizes }: { listing: Listing; savedSizes: SizeAlert[] }): ReactElement {
  const { t } = useTranslation('pair');
  const styles = useStyles();
  const { price_cents: price, shipping_cents: shipping } = listing;
  const rung = rungOf(listing);
  const { now, next } = wearersOf(listing, savedSizes);
  const namesOf = (children: SizeAlert[]): string => [...new Set(children.flatMap(child => child.label ?? []))].join(t('detail.and'));

  return (
    <Card>
      <View style={styles.name}>
        <Text variant="small" color="quiet" bold>
          {listing.brand}
        </Text>
        <Text variant="title" role="heading" aria-level={2}>
          {listing.title}
        </Text>
        <View style={styles.price}>
          <Text variant="hero" color={listing.status === 'sold' ? 'quiet' : 'primary'}>
            {dollars(price)}
          </Text>
          <Text variant="small" color="quiet">
            {shipping > 0 ? t('plusShipping', { shipping: dollars(shipping), total: dollars(price + shipping) }) : t('freeShipping')}
          </Text>
        </View>
      </View>
      <View style={styles.size}>
        <Icon name="straighten" color="primary" />
        <View style={styles.sizeWords}>
          <View style={styles.fits}>
            <Text variant="heading" style={styles.sizeName}>
              {fitLabel(listing)}
            </Text>
            {now.length > 0 && (
              <StatePill tone="success" label={namesOf(now) ? t('detail.fits', { names: namesOf(now) }) : t('detail.fitsSaved')} />
            )}
            {next.length > 0 && (
              <StatePill tone="info" label={namesOf(next) ? t('detail.nextFor', { names: namesOf(next) }) : t('detail.nextSaved')} />
            )}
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
  size: { flexDirection: 'row', gap: space.sm + space.xs, paddingTop: space.sm + space.xs, borderTopWidth: 1, borderTopColor: colors.line },
  sizeWords: { flex: 1, gap: space.xs },
  fits: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  sizeName: { marginRight: space.xs },
}));
