import { PRICE_CENTS, priceProblem, shippingProblem } from '@outgrown/rules/listing';
import { amountText, dollars, readAmount } from '@outgrown/rules/money';
import { rungByKey } from '@outgrown/rules/sizes';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Chip, ChipRow } from '../../components/Chip';
import { FormText } from '../../components/FormText';
import { PriceGuideNote } from '../../components/PriceGuideNote';
import { usePriceGuide } from '../../hooks/usePriceGuide';
import type { ListingValues } from '../../utils/listingForm';

const USUAL_SHIPPING = [0, 500, 800, 1000];

export function PriceFields({ form: { control, setValue } }: { form: UseFormReturn<ListingValues> }): ReactElement {
  const { t } = useTranslation('sell');
  const [price = 0, shipping] = useWatch({ control, name: ['price_cents', 'shipping_cents'] }).map(typed => readAmount(typed).cents);
  const total = shipping === undefined || priceProblem(price) || shippingProblem(shipping) ? undefined : dollars(price + shipping);
  const [brand, size, condition] = useWatch({ control, name: ['brand', 'size_value', 'condition'] });
  const guide = usePriceGuide({ ...rungByKey(size), brand, condition: condition || null });

  return (
    <>
      <FormText
        money
        control={control}
        name="price_cents"
        label={t('price.label')}
        hint={t('price.range', { least: dollars(PRICE_CENTS.least), most: dollars(PRICE_CENTS.most) })}
      />
      <PriceGuideNote guide={guide} />
      <FormText money control={control} name="shipping_cents" label={t('price.shipping')} hint={t('price.hint')} />
      <ChipRow role="radiogroup" aria-label={t('price.usualShipping')}>
        {USUAL_SHIPPING.map(cents => (
          <Chip
            key={cents}
            role="radio"
            label={cents === 0 ? t('price.free') : dollars(cents)}
            selected={cents === shipping}
            onPress={() => setValue('shipping_cents', amountText(cents), { shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <Banner
        tone="success"
        icon="savings"
        title={total ? t('price.keepAmount', { total }) : t('price.keep')}
        message={t('price.keepHint')}
      />
    </>
  );
}
