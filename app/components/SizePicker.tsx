import type { Rung, Size } from '@outgrown/rules/sizes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { sizeLabel } from '../utils/pairWords';
import { space } from '../utils/theme';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';
import { SizeFinder } from './SizeFinder';
import { SizeLadder } from './SizeLadder';
import { Text } from './Text';

interface SizePickerProps extends Partial<FieldProps> {
  value: Size | null | undefined;
  onChange: (size: Size) => void;
}

/** A form field for one size, chosen from the ladder or through the size finder. */
export function SizePicker({ value, onChange, ...field }: SizePickerProps): ReactElement {
  const { t } = useTranslation('pair');
  const [open, setOpen] = useState(false);

  const pick = ({ size_system, size_value }: Rung): void => {
    setOpen(false);
    onChange({ size_system, size_value });
  };

  return (
    <>
      <SelectField
        label={t('sizePicker.label')}
        placeholder={t('sizePicker.placeholder')}
        value={value && sizeLabel(value)}
        onPress={() => setOpen(true)}
        {...field}
      />
      <Sheet visible={open} title={t('sizePicker.placeholder')} onClose={() => setOpen(false)} scroll={false} tall>
        <ScrollView keyboardShouldPersistTaps="handled">
          {/* No group starts open for a new size: a "4" picked from the wrong one is another shoe. */}
          <Text variant="small" color="quiet" style={styles.hint}>
            {t('sizePicker.hint')}
          </Text>
          <SizeLadder chosen={value ? [value] : []} firstOpen={value?.size_system} onPick={pick} />
          <SizeFinder onPick={pick} />
        </ScrollView>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: space.md, paddingBottom: space.sm } });
