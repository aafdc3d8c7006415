import type { PairCard } from '@outgrown/rules/api/listings';
import { dollars } from '@outgrown/rules/money';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { makeStyles } from '../contexts/theme';
import { conditionName, fitLabel } from '../utils/pairWords';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { Tappable } from './Tappable';
import { Text } from './Text';

export const TILE_PHOTO_RATIO = 8 / 7;

interface PairTileProps {
  pair: PairCard;
  saved: boolean;
  /** The viewer's own pair, which cannot be saved. */
  own: boolean;
  onOpen: (id: string) => void;
  onSave: (id: string, saved: boolean) => void;
}

/** A pair's card. The heart lies over the link and not inside it, so that a screen reader reaches both. */
export const PairTile = memo(function PairTile({ pair, saved, own, onOpen, onSave }: PairTileProps): ReactElement {
  const { t } = useTranslation('pair');
  const styles = useStyles();
  const gone = pair.status === 'active' ? undefined : t(`status.${pair.status}`);
  const fit = fitLabel(pair);
  const condition = conditionName(pair.condition);
  const price = dollars(pair.price_cents);
  const total = pair.shipping_cents > 0 ? t('withShipping', { total: dollars(pair.price_cents + pair.shipping_cents) }) : t('freeShipping');

  return (
    <View style={styles.card}>
      <Tappable
        role="link"
        aria-label={[pair.title, gone, fit, pair.brand, condition, price, total].filter(Boolean).join(', ')}
        onPress={() => onOpen(pair.id)}
        style={styles.link}
      >
        <View>
          <Photo id={pair.cover_id} style={styles.photo} />
          {gone && (
            <View style={styles.scrim}>
              <Text color="onScrim" bold center>
                {gone}
              </Text>
            </View>
          )}
          <Text variant="caption" bold maxFontSizeMultiplier={1.6} style={[styles.tag, styles.sizeTag]}>
            {fit}
          </Text>
        </View>
        <View style={styles.words}>
          <Text variant="caption" color="quiet" numberOfLines={1}>
            {pair.brand}
          </Text>
          <Text variant="small" color={gone ? 'quiet' : 'text'} bold numberOfLines={2} style={styles.title}>
            {pair.title}
          </Text>
          <View style={styles.priceRow}>
            <Text variant="heading" color={gone ? 'quiet' : 'primary'}>
              {price}
            </Text>
            <Text variant="caption">{condition}</Text>
          </View>
          <Text variant="caption" color="quiet">
            {total}
          </Text>
        </View>
      </Tappable>
      {own ? (
        <Text variant="caption" color="onAccent" bold style={[styles.tag, styles.ownTag]}>
          {t('yours')}
        </Text>
      ) : (
        <Tappable
          role="checkbox"
          aria-checked={saved}
          aria-label={t('save', { title: pair.title })}
          onPress={() => onSave(pair.id, !saved)}
          style={styles.heart}
        >
          <View style={styles.heartDisc}>
            <Icon name={saved ? 'favorite' : 'favorite-border'} size={20} color={saved ? 'error' : 'quiet'} />
          </View>
        </Tappable>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors, radius, shadow, space, type }) => ({
  card: { flexGrow: 1, borderRadius: radius.md, backgroundColor: colors.card, ...shadow.low },
  link: { flexGrow: 1, borderRadius: radius.md, overflow: 'hidden' },
  photo: { width: '100%', aspectRatio: TILE_PHOTO_RATIO },
  scrim: { ...StyleSheet.absoluteFill, justifyContent: 'center', padding: space.sm, backgroundColor: colors.scrim },
  tag: { position: 'absolute', paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.sm, overflow: 'hidden' },
  sizeTag: { left: space.xs + 2, bottom: space.xs + 2, maxWidth: '92%', backgroundColor: colors.card },
  ownTag: { top: space.xs + 2, right: space.xs + 2, backgroundColor: colors.accent, pointerEvents: 'none' },
  words: { flexGrow: 1, padding: space.sm, paddingHorizontal: space.sm + 2 },
  // Room for two lines makes rows equally high, so the list need not lay itself out again for each new one.
  title: { flexGrow: 1, minHeight: 2 * type.small.lineHeight * PixelRatio.getFontScale(), marginBottom: space.xs },
  priceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between', columnGap: space.sm },
  heart: { position: 'absolute', top: 0, right: 0, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  heartDisc: { padding: space.xs + 2, borderRadius: radius.pill, backgroundColor: colors.card },
}));
