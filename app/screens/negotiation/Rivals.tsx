import type { Negotiation } from '@outgrown/rules/api/offers';
import { dollars } from '@outgrown/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { space } from '../../utils/theme';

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
      {rivals.map(({ id, buyer, amount_cents, from_role }) => (
        <Tappable key={id} onPress={() => onOpen(id)} style={styles.row}>
          <Avatar user={buyer} size={32} />
          <View style={styles.name}>
            <Text numberOfLines={1}>{buyer.display_name}</Text>
            {from_role === 'seller' && (
              <Text variant="caption" color="quiet">
                {t('step.countered.you')}
              </Text>
            )}
          </View>
          <Text color="primary" bold>
            {dollars(amount_cents)}
          </Text>
          <Icon name="chevron-right" size={20} />
        </Tappable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.sm + space.xs, paddingBottom: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});
