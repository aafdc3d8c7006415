import { SHOE_TYPES, WIDTHS } from '@outgrown/rules/listing';
import { rungByKey, sizeKey } from '@outgrown/rules/sizes';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BrandPicker } from '../../components/BrandPicker';
import { ChipChoice } from '../../components/ChipChoice';
import { FormText } from '../../components/FormText';
import { SizePicker } from '../../components/SizePicker';
import type { ListingValues } from '../../utils/listingForm';
import { shoeTypeName, widthName } from '../../utils/pairWords';

export function PairFields({ form: { control } }: { form: UseFormReturn<ListingValues> }): ReactElement {
  const { t } = useTranslation('sell');
  const size = useController({ control, name: 'size_value' });
  const brand = useController({ control, name: 'brand' });
  const width = useController({ control, name: 'width' }).field;
  const type = useController({ control, name: 'shoe_type' }).field;

  return (
    <>
      <SizePicker
        hint={t('size.hint')}
        value={rungByKey(size.field.value)}
        onChange={picked => size.field.onChange(sizeKey(picked))}
        error={size.fieldState.error?.message}
      />
      <ChipChoice label={t('width.label')} options={WIDTHS} nameOf={widthName} value={width.value} onChange={width.onChange} />
      <BrandPicker value={brand.field.value} onChange={brand.field.onChange} error={brand.fieldState.error?.message} />
      <FormText control={control} name="title" label={t('title.label')} hint={t('title.hint')} autoComplete="off" />
      <ChipChoice label={t('type.label')} options={SHOE_TYPES} nameOf={shoeTypeName} value={type.value} onChange={type.onChange} />
    </>
  );
}
