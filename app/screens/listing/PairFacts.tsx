import type { Listing } from '@outgrown/rules/api/listings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Rating } from '../../components/Rating';
import { Text } from '../../components/Text';
import { useLayout } from '../../contexts/layout';
import { makeStyles } from '../../contexts/theme';
import { conditionMeaning, conditionName, shoeTypeName, widthName } from '../../utils/pairWords';

/** The details, the seller's words, the seller, and the protection. */
export function PairFacts({ listing }: { listing: Listing }): ReactElement {
  const { t, i18n } = useTranslation('pair');
  const styles = useStyles();
  const { condition, shoe_type, description, seller } = listing;

  return (
    <>
      <Card>
        <Fact label={t('detail.condition')} value={conditionName(condition)} hint={conditionMeaning(condition)} />
        <Fact label={t('detail.width')} value={widthName(listing.width)} />
        {shoe_type !== 'other' && <Fact label={t('detail.type')} value={shoeTypeName(shoe_type)} />}
        <Fact label={t('detail.listed')} value={new Date(listing.created_at).toLocaleDateString(i18n.language, { dateStyle: 'medium' })} />
        {description !== '' && (
          <Text selectable style={styles.description}>
            {description}
          </Text>
        )}
      </Card>
      <Card>
        <View style={styles.row}>
          <Avatar user={seller} size={44} />
          <View style={styles.fill}>
            <Text bold>{t('detail.soldBy', { name: seller.display_name })}</Text>
            <Rating user={seller} />
          </View>
        </View>
      </Card>
      <Banner tone="success" icon="verified-user" title={t('detail.protectionTitle')} message={t('detail.protection')} />
    </>
  );
}

function Fact({ label, value, hint }: { label: string; value: string; hint?: string }): ReactElement {
  const styles = useStyles();
  const beside = !useLayout().largeText;
  return (
    <View accessible style={beside && styles.row}>
      <Text color="quiet" style={styles.label}>
        {label}
      </Text>
      <View style={beside && styles.fill}>
        <Text bold={!!hint}>{value}</Text>
        {!!hint && (
          <Text variant="small" color="quiet">
            {hint}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: { flexDirection: 'row', gap: space.sm + space.xs },
  label: { minWidth: 80 },
  fill: { flex: 1 },
  description: { paddingTop: space.sm + space.xs, borderTopWidth: 1, borderTopColor: colors.line },
}));
