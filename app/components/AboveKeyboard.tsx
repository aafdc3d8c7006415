import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

interface AboveKeyboardProps {
  /** Empty room at the foot, kept for the home bar, which the keyboard may cover. */
  spare: number;
}

/** Shrinks to the room above the keyboard. Android needs that too, since an edge-to-edge window is not resized. */
export function AboveKeyboard({ spare, children }: PropsWithChildren<AboveKeyboardProps>): ReactElement {
  const frame = useRef<View>(null);
  // KeyboardAvoidingView knows its place in its parent only, so it must be told how far down the window that is.
  const [top, setTop] = useState(0);

  return (
    <View ref={frame} style={styles.fill} onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top - spare} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
