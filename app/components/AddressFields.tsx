import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../contexts/layout';
import type { AddressValues } from '../hooks/useAddressForm';
import { space } from '../utils/theme';
import { FormText } from './FormText';
import { Text } from './Text';

type Part = Exclude<keyof AddressValues, 'country'>;

export function AddressFields({ form, onSubmit }: { form: UseFormReturn<AddressValues>; onSubmit: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const beside = !useLayout().largeText;
  const field = (name: Part, next?: Part) =>
    ({
      control: form.control,
      name,
      label: t(`address.${name}`),
      autoCapitalize: 'words',
      autoCorrect: false,
      enterKeyHint: next ? 'next' : 'done',
      submitBehavior: 'submit',
      onSubmitEditing: next ? () => form.setFocus(next) : onSubmit,
    }) as const;
  const fields = {
    name: field('name', 'line1'),
    line1: field('line1', 'line2'),
    line2: field('line2', 'city'),
    city: field('city', 'region'),
    region: field('region', 'postal_code'),
    zip: field('postal_code'),
  };

  return (
    <>
      <FormText {...fields.name} autoComplete="name" />
      <FormText {...fields.line1} autoComplete="address-line1" />
      <FormText {...fields.line2} autoComplete="address-line2" />
      <FormText {...fields.city} textContentType="addressCity" />
      <View style={[styles.pair, beside && styles.row]}>
        <FormText {...fields.region} textContentType="addressState" style={beside && styles.half} />
        {/* A number pad has no hyphen for a ZIP+4. */}
        <FormText {...fields.zip} autoComplete="postal-code" keyboardType="numbers-and-punctuation" style={beside && styles.half} />
      </View>
      <Text variant="small" color="quiet">
        {t('address.usOnly')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ pair: { gap: space.md }, row: { flexDirection: 'row' }, half: { flex: 1 } });
