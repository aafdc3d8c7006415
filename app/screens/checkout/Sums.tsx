import type { Quote } from '@outgrown/rules/api/checkout';
import { dollars } from '@outgrown/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountRow } from '../../components/AmountRow';
import { makeStyles } from '../../contexts/theme';

export function Sums({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation('checkout');
  const styles = useStyles();
  const { offer_id, item_cents, shipping_cents, credit_used_cents, charged_cents, pair } = quote;

  return (
    <View role="group" aria-label={t('sums.label')} style={styles.well}>
      <AmountRow label={offer_id ? t('sums.agreed', { price: dollars(pair.price_cents) }) : t('sums.item')} cents={item_cents} />
      <AmountRow label={t('sums.shipping')} cents={shipping_cents} />
      {credit_used_cents > 0 && <AmountRow label={t('sums.credit')} cents={-credit_used_cents} />}
      <View style={styles.total}>
        <AmountRow label={t('sums.total')} cents={charged_cents} total />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  well: { gap: space.xs + 2, padding: space.sm + space.xs, borderRadius: radius.md, backgroundColor: colors.well },
  total: { marginTop: 2, paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.chipBorder },
}));
