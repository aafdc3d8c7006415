import { brandProblem, listedBrand, resolveBrand } from '@outgrown/rules/brands';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { suggestBrands } from '../utils/brandSuggestions';
import { Button } from './Button';
import type { FieldProps } from './Field';
import { OptionRow } from './OptionRow';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface BrandPickerProps extends Partial<FieldProps> {
  /** Empty for none. */
  value: string;
  onChange: (brand: string) => void;
  /** Offers "Any brand", which gives an empty string. */
  optional?: boolean;
}

/** A form field for one brand: a listed one, or any other as typed. */
export function BrandPicker({ value, onChange, optional, ...field }: BrandPickerProps): ReactElement {
  const { t } = useTranslation('pair');
  const [open, setOpen] = useState(false);

  const pick = (brand: string): void => {
    setOpen(false);
    onChange(brand);
  };

  return (
    <>
      <SelectField
        label={t('brandPicker.label')}
        placeholder={optional ? t('brandPicker.any') : t('brandPicker.placeholder')}
        value={value}
        onPress={() => setOpen(true)}
        {...field}
      />
      <Sheet visible={open} title={t('brandPicker.placeholder')} onClose={() => setOpen(false)} tall>
        <BrandChoices value={value} onChange={pick} optional={optional} />
      </Sheet>
    </>
  );
}

function BrandChoices({ value, onChange, optional }: BrandPickerProps): ReactElement {
  const { t } = useTranslation('pair');
  const [typed, setTyped] = useState('');
  const [other, setOther] = useState(false);
  const [problem, setProblem] = useState<string>();
  const blank = typed.trim() === '';

  const takeTyped = (): void => {
    setProblem(brandProblem(typed));
    if (!brandProblem(typed)) onChange(resolveBrand(typed));
  };
  const input = { value: typed, onChangeText: setTyped, error: problem, autoCorrect: false, autoCapitalize: 'words' } as const;

  if (other)
    return (
      <>
        <TextField key="other" label={t('brandPicker.name')} autoFocus onSubmitEditing={takeTyped} {...input} />
        <Button label={t('brandPicker.use')} onPress={takeTyped} />
      </>
    );

  const listed = listedBrand(typed);
  const found = [...new Set([...(listed ? [listed] : []), ...suggestBrands(typed)])];
  const sure = listed ?? (found.length === 1 ? found[0] : undefined);
  return (
    <>
      <TextField label={t('brandPicker.find')} onSubmitEditing={() => sure && onChange(sure)} {...input} />
      <View>
        {blank && optional && <OptionRow role="radio" label={t('brandPicker.any')} selected={!value} onPress={() => onChange('')} />}
        {blank && <OptionRow icon="edit" label={t('brandPicker.other')} hint={t('brandPicker.otherHint')} onPress={() => setOther(true)} />}
        {found.map(brand => (
          <OptionRow key={brand} role="radio" label={brand} selected={brand === value} onPress={() => onChange(brand)} />
        ))}
        {!blank && !listed && <OptionRow icon="edit" label={t('brandPicker.otherTyped', { brand: typed.trim() })} onPress={takeTyped} />}
      </View>
    </>
  );
}
