import type { Listing } from '@outgrown/rules/api/listings';
import { dollars } from '@outgrown/rules/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardActions } from '../../components/CardActions';
import { PairSummary } from '../../components/PairSummary';
import { StatePill } from '../../components/StatePill';
import { pairDetail } from '../../utils/pairWords';
import type { Tone } from '../../utils/theme';

const TONES: Record<Listing['status'], Tone> = { active: 'info', reserved: 'warning', sold: 'success', removed: 'neutral' };

export function MyPairCard({ pair, onRemove }: { pair: Listing; onRemove: () => void }): ReactElement {
  const { t } = useTranslation(['sell', 'common']);
  const { navigate } = useNavigation();
  const { id, title, status } = pair;
  const { order_id, pending_offers } = pair.standing;
  const go = {
    view: () => navigate('Listing', { id }),
    edit: () => navigate('EditListing', { id }),
    again: () => navigate('Relist', { id }),
  };

  return (
    <Card>
      <PairSummary
        photoId={pair.cover_id}
        title={title}
        detail={pairDetail(pair)}
        amount={dollars(pair.price_cents)}
        trailing={
          pending_offers > 0 ? (
            <StatePill label={t('mine.offers', { count: pending_offers })} tone="warning" />
          ) : (
            <StatePill label={t(`mine.status.${status}`)} tone={TONES[status]} />
          )
        }
        onPress={status === 'removed' ? undefined : go.view}
      />
      {status === 'active' && (
        <CardActions>
          <Button variant="text" compact label={t('common:edit')} aria-label={t('mine.editNamed', { title })} onPress={go.edit} />
          <Button
            variant="dangerText"
            compact
            label={t('common:remove')}
            aria-label={t('mine.removeNamed', { title })}
            onPress={onRemove}
          />
        </CardActions>
      )}
      {status === 'sold' && order_id && (
        <CardActions>
          <Button
            variant="text"
            compact
            label={t('mine.order')}
            aria-label={t('mine.orderNamed', { title })}
            onPress={() => navigate('Order', { id: order_id })}
          />
        </CardActions>
      )}
      {status === 'removed' && (
        <CardActions>
          <Button variant="text" compact label={t('mine.again')} aria-label={t('mine.againNamed', { title })} onPress={go.again} />
        </CardActions>
      )}
    </Card>
  );
}
