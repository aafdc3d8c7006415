import type { Order } from '@outgrown/rules/api/orders';
import { CARRIERS, trackingProblem, type Carrier } from '@outgrown/rules/tracking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ChipChoice } from '../../components/ChipChoice';
import { FormSheet } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
import { useOrderAction } from '../../hooks/useOrder';
import { hasCode } from '../../utils/ApiError';
import { carrierName } from '../../utils/orderWords';

export function TrackingSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { t } = useTranslation('orders');
  const ship = useOrderAction(order.id, 'ship');
  const [initial] = useState<{ carrier: Carrier | ''; tracking: string }>({ carrier: order.carrier ?? '', tracking: order.tracking ?? '' });
  const [{ carrier, tracking }, setValues] = useState(initial);
  const [tried, setTried] = useState(false);
  const problem = trackingProblem(tracking);
  const doubt = hasCode(ship.error, 'tracking_unrecognised') ? ship.error.message : undefined;

  // The server's doubt is about one number with one carrier, so any change withdraws it.
  const change = (to: Partial<typeof initial>): void => {
    setValues(values => ({ ...values, ...to }));
    if (ship.isError) ship.reset();
  };
  const send = (confirm_unrecognised: boolean): void => {
    setTried(true);
    if (carrier && !problem && !ship.isPending) ship.mutate({ carrier, tracking, confirm_unrecognised }, { onSuccess: onClose });
  };

  return (
    <FormSheet
      title={t(initial.carrier ? 'actions.correct' : 'actions.ship')}
      submit={{ label: t(initial.carrier ? 'shipping.save' : 'shipping.submit'), busy: ship.isPending, onPress: () => send(false) }}
      error={doubt ? null : ship.error}
      changed={tracking !== initial.tracking}
      onClose={onClose}
    >
      <ChipChoice
        label={t('shipping.carrier')}
        options={CARRIERS}
        nameOf={carrierName}
        value={carrier}
        error={tried && !carrier ? t('shipping.chooseCarrier') : null}
        onChange={chosen => change({ carrier: chosen })}
      />
      <TextField
        label={t('shipping.number')}
        hint={t('shipping.numberHint')}
        error={tried ? problem : null}
        value={tracking}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={typed => change({ tracking: typed })}
        onSubmitEditing={() => send(false)}
      />
      {!!doubt && <Banner tone="warning" message={doubt} actions={[{ label: t('shipping.useAnyway'), onPress: () => send(true) }]} />}
    </FormSheet>
  );
}
