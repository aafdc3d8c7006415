import type { Negotiation } from '@outgrown/rules/api/offers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { whoseAmount } from '../../utils/offerWords';
import { space } from '../../utils/theme';
import { PersonAmount } from '../offers/PersonAmount';

/** The other buyers' offers on the pair, which only its seller is sent. */
export function Rivals({ negotiation, onOpen }: { negotiation: Negotiation; onOpen: (offerId: string) => void }): ReactElement | null {
  const { t } = useTranslation('offers');
  const { rivals = [], rival_count = 0 } = negotiation;
  if (rivals.length === 0) return null;

  return (
    <Card style={styles.card}>
      <Text variant="small" role="heading" aria-level={2} bold>
        {t('rivals.title', { count: rival_count })}
      </Text>
      {rivals.map(rival => (
        <Tappable key={rival.id} onPress={() => onOpen(rival.id)} style={styles.row}>
          <PersonAmount person={rival.buyer} caption={whoseAmount(rival, 'seller')} cents={rival.amount_cents} />
        </Tappable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, paddingVertical: space.sm + space.xs }, row: { justifyContent: 'center' } });
