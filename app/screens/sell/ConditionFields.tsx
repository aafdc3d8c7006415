import { CONDITIONS } from '@outgrown/rules/listing';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceCard } from '../../components/ChoiceCard';
import { FieldError } from '../../components/FieldError';
import { FormText } from '../../components/FormText';
import type { ListingValues } from '../../utils/listingForm';
import { conditionMeaning, conditionName } from '../../utils/pairWords';
import { space } from '../../utils/theme';

export function ConditionFields({ form: { control } }: { form: UseFormReturn<ListingValues> }): ReactElement {
  const { t } = useTranslation('sell');
  const { field, fieldState } = useController({ control, name: 'condition' });

  return (
    <>
      <FieldError message={fieldState.error?.message} />
      <View role="radiogroup" aria-label={t('sections.condition')} style={styles.choices}>
        {CONDITIONS.map(condition => (
          <ChoiceCard
            key={condition}
            title={conditionName(condition)}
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

const styles = StyleSheet.create({ choices: { gap: space.sm } });
