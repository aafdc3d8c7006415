import type { SupportClaim } from '@outgrown/rules/api/claims';
import { DECISIONS, deliveryProblem, needsDeliveryCheck, noteProblem, type Decision } from '@outgrown/rules/claims';
import { dollars } from '@outgrown/rules/money';
import { ORDER_STEPS, settlementOf } from '@outgrown/rules/orders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FieldError } from '../../components/FieldError';
import { TextField } from '../../components/TextField';
import { useDecideClaim } from '../../hooks/useSupportClaims';
import { showToast } from '../../utils/toast';

const PARTS = ['to_card_cents', 'to_credit_cents', 'to_seller_cents'] as const;

export function DecisionCard({ claim: { id, order }, onDecided }: { claim: SupportClaim; onDecided: () => void }): ReactElement {
  const { t } = useTranslation('support');
  const decide = useDecideClaim(id, () => {
    showToast({ message: t('decision.done') });
    onDecided();
  });
  const [decision, setDecision] = useState<Decision>();
  const [note, setNote] = useState('');
  const [delivered, setDelivered] = useState(false);
  const [tried, setTried] = useState(false);
  const [confirming, setConfirming] = useState(false);

  const checksDelivery = !!decision && needsDeliveryCheck(decision, order);
  const ruling = decision && { decision, note, delivery_confirmed: checksDelivery && delivered };
  const problems = ruling ? { note: noteProblem(ruling), delivery: deliveryProblem(ruling, order) } : { decision: t('decision.choose') };
  const shown: Partial<typeof problems> = tried ? problems : {};

  function paymentsOf(choice: Decision): string {
    const settlement = settlementOf(order, ORDER_STEPS[choice].to);
    const names = { buyer: order.buyer.display_name, seller: order.seller.display_name };
    const paid = PARTS.filter(part => settlement[part] > 0).map(part =>
      t(`decision.pays.${part}`, { ...names, amount: dollars(settlement[part]) })
    );
    return [...paid, t('decision.pays.nothing', { name: settlement.to_seller_cents > 0 ? names.buyer : names.seller })].join(' ');
  }
  const check = (): void => {
    setTried(true);
    setConfirming(!Object.values(problems).some(Boolean));
  };

  return (
    <Card>
      <ChoiceGroup
        label={t('decision.title')}
        error={shown.decision}
        choices={DECISIONS.map(value => ({ value, title: t(`decision.name.${value}`), hint: paymentsOf(value) }))}
        value={decision}
        onChange={setDecision}
      />
      <TextField
        multiline
        label={t('decision.note')}
        hint={t('decision.noteHint')}
        error={shown.note}
        value={note}
        onChangeText={setNote}
      />
      {checksDelivery && <Checkbox label={t('decision.delivery')} checked={delivered} onChange={setDelivered} />}
      <FieldError message={shown.delivery} />
      <Button label={t('decision.submit')} onPress={check} />
      {ruling && (
        <ConfirmSheet
          visible={confirming}
          title={t('decision.confirm')}
          message={t('decision.final', { pays: paymentsOf(ruling.decision) })}
          confirmLabel={t(`decision.name.${ruling.decision}`)}
          busy={decide.isPending}
          error={decide.error}
          onConfirm={() => decide.mutate(ruling)}
          onClose={() => setConfirming(false)}
        />
      )}
    </Card>
  );
}
