import { CONDITIONS } from '@outgrown/rules/listing';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { FormText } from '../../components/FormText';
import { OptionRow } from '../../components/OptionRow';
import type { ListingValues } from '../../utils/listingForm';
import { conditionMeaning, conditionName } from '../../utils/pairWords';

export function ConditionFields({ form: { control } }: { form: UseFormReturn<ListingValues> }): ReactElement {
  const { t } = useTranslation('sell');
  const { field, fieldState } = useController({ control, name: 'condition' });

  return (
    <>
      <FieldError message={fieldState.error?.message} />
      <View role="radiogroup" aria-label={t('sections.condition')}>
        {CONDITIONS.map(condition => (
          <OptionRow
            key={condition}
            role="radio"
            label={conditionName(condition)}
            hint={conditionMeaning(condition)}
            selected={condition === field.value}
            onPress={() => field.onChange(condition)}
          />
        ))}
      </View>
      <FormText control={control} name="description" label={t('description.label')} hint={t('description.hint')} multiline />
    </>
  );
}
