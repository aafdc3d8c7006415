import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../contexts/layout';
import { space } from '../utils/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const MARKS: Record<'checkbox' | 'radio', [off: IconName, on: IconName]> = {
  checkbox: ['check-box-outline-blank', 'check-box'],
  radio: ['radio-button-unchecked', 'radio-button-checked'],
};

interface OptionRowProps {
  label: string;
  hint?: string;
  /** Quiet text at the row's end, such as a count. */
  detail?: string;
  role?: 'checkbox' | 'radio' | 'button';
  selected?: boolean;
  /** A button's icon. A checkbox or a radio draws its own. */
  icon?: IconName;
  onPress: () => void;
}

/** One line in a list of choices. */
export function OptionRow({ label, hint, detail, role = 'button', selected = false, icon, onPress }: OptionRowProps): ReactElement {
  const mark = role === 'button' ? icon : MARKS[role][Number(selected)];
  const { largeText } = useLayout();
  const detailText = !!detail && (
    <Text variant="small" color="quiet">
      {detail}
    </Text>
  );

  return (
    <Tappable
      role={role}
      aria-label={[label, hint, detail].filter(Boolean).join(', ')}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.row}
    >
      {mark && <Icon name={mark} color={selected ? 'primary' : 'quiet'} />}
      <View style={styles.words}>
        <Text bold={selected}>{label}</Text>
        {!!hint && (
          <Text variant="small" color="quiet">
            {hint}
          </Text>
        )}
        {largeText && detailText}
      </View>
      {!largeText && detailText}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm + space.xs, paddingVertical: space.sm },
  words: { flex: 1 },
});
