import type { ReactElement } from 'react';
import { OptionRow } from './OptionRow';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: CheckboxProps): ReactElement {
  return <OptionRow role="checkbox" label={label} selected={checked} onPress={() => onChange(!checked)} />;
}
