import type { SizeAlert } from '@outgrown/rules/api/alerts';
import { WIDTHS } from '@outgrown/rules/listing';
import type { Size } from '@outgrown/rules/sizes';
import { childLabelProblem } from '@outgrown/rules/text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandPicker } from '../../components/BrandPicker';
import { ChipChoice } from '../../components/ChipChoice';
import { FormSheet } from '../../components/FormSheet';
import { SizePicker } from '../../components/SizePicker';
import { TextField } from '../../components/TextField';
import { useSaveSizeAlert } from '../../hooks/useSizeAlerts';
import { widthName } from '../../utils/pairWords';

const WIDTH_CHOICES = ['any', ...WIDTHS] as const;

interface SavedSizeSheetProps {
  /** What the form starts with: a saved size to edit, or any fields of a new one. */
  start: Partial<SizeAlert>;
  onClose: () => void;
  onSaved?: (alert: SizeAlert) => void;
}

/** Adds or edits a saved size. It is open for as long as it is mounted. */
export function SavedSizeSheet({ start, onClose, onSaved }: SavedSizeSheetProps): ReactElement {
  const { t } = useTranslation('alerts');
  const save = useSaveSizeAlert({ inlineError: true });
  const { id, size_system, size_value } = start;
  const [first] = useState({
    label: start.label ?? '',
    size: size_system && size_value ? ({ size_system, size_value } as Size) : null,
    width: start.width ?? 'any',
    brand: start.brand ?? '',
  });
  const [draft, setDraft] = useState(first);
  const [submitted, setSubmitted] = useState(false);
  const change = (fields: Partial<typeof first>): void => setDraft({ ...draft, ...fields });
  const labelProblem = childLabelProblem(draft.label);

  const submit = (): void => {
    setSubmitted(true);
    if (!draft.size || labelProblem) return;
    // A name is not kept on the device, so one that was left alone may only be missing from the cache.
    const label = draft.label === first.label ? undefined : draft.label;
    const fields = { label, ...draft.size, width: draft.width, brand: draft.brand || null };
    save.mutate(id ? { id, ...fields } : fields, {
      onSuccess: alert => {
        onClose();
        onSaved?.(alert);
      },
    });
  };

  return (
    <FormSheet
      title={id ? t('form.editTitle') : t('form.addTitle')}
      onClose={onClose}
      changed={draft !== first}
      error={save.error}
      submit={{ label: t('form.save'), busy: save.isPending, onPress: submit }}
    >
      <TextField
        label={t('form.name')}
        hint={t('form.nameHint')}
        error={labelProblem}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        value={draft.label}
        onChangeText={label => change({ label })}
      />
      <SizePicker value={draft.size} onChange={size => change({ size })} error={submitted && !draft.size ? t('form.sizeMissing') : null} />
      <ChipChoice
        label={t('form.width')}
        options={WIDTH_CHOICES}
        nameOf={widthName}
        value={draft.width}
        onChange={width => change({ width })}
      />
      <BrandPicker label={t('form.brand')} optional value={draft.brand} onChange={brand => change({ brand })} />
    </FormSheet>
  );
}
