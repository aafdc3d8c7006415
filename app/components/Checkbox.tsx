import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../utils/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Quiet text at the row's end, such as a count. */
  detail?: string;
  disabled?: boolean;
}

export function Checkbox({ label, checked, onChange, detail, disabled }: CheckboxProps): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-label={detail ? [label, detail].join(', ') : label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <Icon name={checked ? 'check-box' : 'check-box-outline-blank'} color={checked ? 'primary' : 'quiet'} />
      <Text color={disabled ? 'quiet' : 'text'} style={styles.label}>
        {label}
      </Text>
      {!!detail && (
        <Text variant="small" color="quiet">
          {detail}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm + space.xs, paddingVertical: space.xs },
  label: { flex: 1 },
});
