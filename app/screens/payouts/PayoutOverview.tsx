import type { PayoutAccount } from '@outgrown/rules/api/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '../../components/AmountRow';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardActions } from '../../components/CardActions';
import { Text } from '../../components/Text';
import { space } from '../../utils/theme';

export function PayoutOverview({ account, onEdit }: { account: PayoutAccount; onEdit: () => void }): ReactElement {
  const { t } = useTranslation('orders');
  const accountId = account.payout_account_id;
  return (
    <View style={styles.overview}>
      {account.test_payment && <Banner tone="warning" title={t('testMoney.title')} message={t('testMoney.payouts')} />}
      <Card title={t('payouts.account')}>
        {!!accountId && <Text bold>{t('payouts.ending', { end: accountId.slice(-4).toUpperCase() })}</Text>}
        <Text color="quiet">{t(accountId ? 'payouts.hasAccount' : 'payouts.noAccount')}</Text>
        {accountId ? (
          <CardActions>
            <Button variant="text" compact icon="edit" label={t('payouts.change')} onPress={onEdit} />
          </CardActions>
        ) : (
          <Button label={t('payouts.add')} onPress={onEdit} />
        )}
      </Card>
      <Card title={t('payouts.history')}>
        <AmountRow label={t('payouts.held')} cents={account.held_cents} />
        <AmountRow label={t('payouts.owed')} cents={account.owed_cents} />
        <AmountRow label={t('payouts.sent')} cents={account.sent_cents} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: space.md, marginBottom: space.md } });
