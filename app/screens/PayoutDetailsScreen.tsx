import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { PagedList } from '../components/PagedList';
import { NotLoaded } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { usePayoutAccount, usePayouts } from '../hooks/usePayouts';
import type { StackProps } from '../navigation/routes';
import { PayoutAccountSheet } from './payouts/PayoutAccountSheet';
import { PayoutOverview } from './payouts/PayoutOverview';
import { PayoutTile } from './payouts/PayoutTile';

export function PayoutDetailsScreen({ navigation }: StackProps<'PayoutDetails'>): ReactElement {
  const { t } = useTranslation('orders');
  const account = usePayoutAccount();
  const payouts = usePayouts();
  const [editing, setEditing] = useState(false);

  return (
    <Screen scroll={false}>
      {account.data ? (
        <PagedList
          query={{ ...payouts, refetch: () => Promise.all([account.refetch(), payouts.refetch()]) }}
          keyExtractor={payout => payout.order_id}
          ListHeaderComponent={<PayoutOverview account={account.data} onEdit={() => setEditing(true)} />}
          empty={<EmptyState icon="savings" title={t('payouts.empty.title')} hint={t('payouts.empty.hint')} />}
          renderItem={payout => <PayoutTile payout={payout} onPress={() => navigation.push('Order', { id: payout.order_id })} />}
        />
      ) : (
        <NotLoaded query={account} />
      )}
      {editing && <PayoutAccountSheet onClose={() => setEditing(false)} />}
    </Screen>
  );
}
