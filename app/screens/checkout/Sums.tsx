import type { Quote } from '@outgrown/rules/api/checkout';
import { dollars } from '@outgrown/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/theme';

export function Sums({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation('checkout');
  const styles = useStyles();
  const { offer_id, item_cents, shipping_cents, credit_used_cents, charged_cents, pair } = quote;
  const lines = [
    [offer_id ? t('sums.agreed', { price: dollars(pair.price_cents) }) : t('sums.item'), dollars(item_cents, true)],
    [t('sums.shipping'), shipping_cents > 0 ? dollars(shipping_cents, true) : t('sums.free')],
    ...(credit_used_cents > 0 ? [[t('sums.credit'), dollars(-credit_used_cents, true)]] : []),
  ];

  return (
    <View role="list" aria-label={t('sums.label')} style={styles.well}>
      {lines.map(([name, amount]) => (
        <View key={name} role="listitem" accessible style={styles.line}>
          <Text color="quiet" style={styles.name}>
            {name}
          </Text>
          <Text>{amount}</Text>
        </View>
      ))}
      <View role="listitem" accessible style={[styles.line, styles.total]}>
        <Text variant="heading" style={styles.name}>
          {t('sums.total')}
        </Text>
        <Text variant="title" color="primary">
          {dollars(charged_cents, true)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  well: { gap: space.xs + 2, padding: space.sm + space.xs, borderRadius: radius.md, backgroundColor: colors.well },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  name: { flex: 1 },
  total: { marginTop: 2, paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.chipBorder },
}));
