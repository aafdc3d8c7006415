import { priceProblem, shippingProblem } from '@outgrown/rules/listing';
import { dollars, readAmount } from '@outgrown/rules/money';
import { rungByKey } from '@outgrown/rules/sizes';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { FormText } from '../../components/FormText';
import { PriceGuideNote } from '../../components/PriceGuideNote';
import { usePriceGuide } from '../../hooks/usePriceGuide';
import type { ListingValues } from '../../utils/listingForm';

export function PriceFields({ form: { control } }: { form: UseFormReturn<ListingValues> }): ReactElement {
  const { t } = useTranslation('sell');
  const [price = 0, shipping = 0] = useWatch({ control, name: ['price_cents', 'shipping_cents'] }).map(typed => readAmount(typed).cents);
  const total = priceProblem(price) || shippingProblem(shipping) ? undefined : dollars(price + shipping);
  const [brand, size, condition] = useWatch({ control, name: ['brand', 'size_value', 'condition'] });
  const guide = usePriceGuide({ ...rungByKey(size), brand, condition: condition || null });

  return (
    <>
      <PriceGuideNote guide={guide} />
      <FormText money control={control} name="price_cents" label={t('price.label')} />
      <FormText money control={control} name="shipping_cents" label={t('price.shipping')} hint={t('price.hint')} />
      <Banner
        tone="success"
        icon="savings"
        title={total ? t('price.keepAmount', { total }) : t('price.keep')}
        message={t('price.keepHint')}
      />
    </>
  );
}
