import type { PairCard } from '@outgrown/rules/api/listings';
import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { makeStyles } from '../contexts/theme';
import { LARGEST_TEXT, textSize } from '../utils/textSize';
import { tileWords } from '../utils/tileWords';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { PlainTappable, PlainText, PlainView } from './Plain';

export const TILE_PHOTO_RATIO = 8 / 7;
/** Words over the photo share its room, so they grow less than the rest. */
const LARGEST_OVER_PHOTO = 1.4;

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
  const styles = useStyles();
  const { gone, fit, condition, price, total, label, save } = tileWords(pair);

  return (
    <PlainView style={styles.card}>
      <PlainTappable role="link" aria-label={label} onPress={() => onOpen(pair.id)} style={styles.link}>
        <Photo id={pair.cover_id} style={styles.photo}>
          <PlainView style={[styles.overPhoto, !!gone && styles.scrim]}>
            {!!gone && (
              <PlainText maxFontSizeMultiplier={LARGEST_OVER_PHOTO} style={styles.gone}>
                {gone}
              </PlainText>
            )}
            <PlainText maxFontSizeMultiplier={LARGEST_OVER_PHOTO} style={[styles.tag, styles.sizeTag]}>
              {fit}
            </PlainText>
          </PlainView>
        </Photo>
        <PlainView style={styles.words}>
          <PlainText lines={1} style={styles.note}>
            {pair.brand}
          </PlainText>
          <PlainText lines={2} style={[styles.title, !!gone && styles.quiet]}>
            {pair.title}
          </PlainText>
          <PlainView style={styles.priceRow}>
            <PlainText style={[styles.price, !!gone && styles.quiet]}>{price}</PlainText>
            <PlainText style={styles.condition}>{condition}</PlainText>
          </PlainView>
          <PlainText style={styles.note}>{total}</PlainText>
        </PlainView>
      </PlainTappable>
      {own ? (
        <PlainText maxFontSizeMultiplier={LARGEST_OVER_PHOTO} style={[styles.tag, styles.ownTag]}>
          {t('pair:yours')}
        </PlainText>
      ) : (
        <PlainTappable role="checkbox" aria-checked={saved} aria-label={save} onPress={() => onSave(pair.id, !saved)} style={styles.heart}>
          <PlainView style={styles.heartDisc}>
            <Icon name={saved ? 'favorite' : 'favorite-border'} size={20} color={saved ? 'error' : 'quiet'} />
          </PlainView>
        </PlainTappable>
      )}
    </PlainView>
  );
});

const useStyles = makeStyles(({ colors, radius, shadow, space, type }) => ({
  card: { position: 'relative', flexGrow: 1, borderRadius: radius.md, backgroundColor: colors.card, ...shadow.low },
  link: { flexGrow: 1, borderRadius: radius.md },
  photo: { width: '100%', aspectRatio: TILE_PHOTO_RATIO, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  overPhoto: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', padding: space.xs + 2 },
  scrim: { paddingTop: space.lg + space.xs, backgroundColor: colors.scrim },
  gone: { ...textSize('body', LARGEST_OVER_PHOTO), marginVertical: 'auto', fontWeight: '600', textAlign: 'center', color: colors.onScrim },
  tag: {
    ...textSize('caption', LARGEST_OVER_PHOTO),
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
    fontWeight: '600',
  },
  sizeTag: { alignSelf: 'flex-start', color: colors.text, backgroundColor: colors.card },
  ownTag: {
    position: 'absolute',
    top: space.xs + 2,
    right: space.xs + 2,
    color: colors.onAccent,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  words: { flexGrow: 1, paddingVertical: space.sm, paddingHorizontal: space.sm + 2 },
  note: { ...textSize('caption'), color: colors.quiet },
  title: {
    ...textSize('small'),
    flexGrow: 1,
    // Room for two lines makes rows equally high, so the list need not lay itself out again for each new one.
    minHeight: 2 * textSize('small').lineHeight * Math.min(PixelRatio.getFontScale(), LARGEST_TEXT),
    marginBottom: space.xs,
    fontWeight: '600',
    color: colors.text,
  },
  priceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between', columnGap: space.sm },
  price: { ...type.heading, ...textSize('heading'), color: colors.primary },
  condition: { ...textSize('caption'), color: colors.text },
  quiet: { color: colors.quiet },
  heart: { position: 'absolute', top: 0, right: 0, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  heartDisc: { padding: space.xs + 2, borderRadius: radius.pill, backgroundColor: colors.card },
}));
