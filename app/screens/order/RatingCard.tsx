import type { Order } from '@outgrown/rules/api/orders';
import { STARS } from '@outgrown/rules/orders';
import type { Side } from '@outgrown/rules/states';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useOrderAction } from '../../hooks/useOrder';

function Star({ lit, size }: { lit: boolean; size: number }): ReactElement {
  return <Icon name={lit ? 'star' : 'star-border'} size={size} color={lit ? 'accent' : 'quiet'} />;
}

export function RatingCard({ order, side }: { order: Order; side: Side }): ReactElement | null {
  const { t } = useTranslation('orders');
  const rate = useOrderAction(order.id, 'review');
  const [chosen, setChosen] = useState(0);
  const { stars } = order;

  if (stars !== null) {
    return (
      <Card title={t(`rating.given.${side}`)}>
        <View accessible role="img" aria-label={t('rating.stars', { count: stars })} style={styles.row}>
          {STARS.map(count => (
            <Star key={count} lit={count <= stars} size={28} />
          ))}
        </View>
      </Card>
    );
  }
  if (side === 'seller') return null;

  const question = t('rating.ask', { name: order.seller.display_name });
  return (
    <Card title={question}>
      <View role="radiogroup" aria-label={question} style={styles.row}>
        {STARS.map(count => (
          <Tappable
            key={count}
            role="radio"
            aria-checked={count === chosen}
            aria-label={t('rating.stars', { count })}
            onPress={() => setChosen(count)}
          >
            <Star lit={count <= chosen} size={40} />
          </Tappable>
        ))}
      </View>
      <ErrorBanner error={rate.error} />
      {chosen > 0 && <Button label={t('rating.submit')} busy={rate.isPending} onPress={() => rate.mutate({ stars: chosen })} />}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap' } });
