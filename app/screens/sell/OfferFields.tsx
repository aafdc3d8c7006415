import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '../../components/FormText';
import { SwitchRow } from '../../components/SwitchRow';
import type { ListingValues } from '../../utils/listingForm';

const THRESHOLDS = ['auto_accept_cents', 'auto_decline_below_cents'] as const;

export function OfferFields({ form }: { form: UseFormReturn<ListingValues> }): ReactElement {
  const { t } = useTranslation('sell');
  const [on, setOn] = useState(() => form.getValues(THRESHOLDS).some(Boolean));

  const toggle = (next: boolean): void => {
    setOn(next);
    THRESHOLDS.forEach(name => form.setValue(name, '', { shouldValidate: true }));
  };

  return (
    <>
      <SwitchRow label={t('offers.automatic')} hint={t('offers.automaticHint')} value={on} onChange={toggle} />
      {on && (
        <>
          <FormText money control={form.control} name="auto_accept_cents" label={t('offers.accept')} />
          <FormText money control={form.control} name="auto_decline_below_cents" label={t('offers.decline')} hint={t('offers.hint')} />
        </>
      )}
    </>
  );
}
