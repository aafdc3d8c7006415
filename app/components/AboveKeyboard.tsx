import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useLayout } from '../contexts/layout';

/** At the usual size of text, the least height that holds a pinned footer and a field to type in. */
const LEAST_ROOM = 220;

interface AboveKeyboardProps {
  /** Empty room at the foot, kept for the home bar, which the keyboard may cover. */
  spare?: number;
  /** While `cramped`, a footer should scroll with the content. */
  children: (cramped: boolean) => ReactNode;
}

/** Shrinks to the room above the keyboard. Android needs that too, since an edge-to-edge window is not resized. */
export function AboveKeyboard({ spare = 0, children }: AboveKeyboardProps): ReactElement {
  const frame = useRef<View>(null);
  const { textScale } = useLayout();
  // KeyboardAvoidingView knows its place in its parent only, so it must be told how far down the window that is.
  const [top, setTop] = useState(0);
  const [cramped, setCramped] = useState(false);

  return (
    <View ref={frame} style={styles.fill} onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top - spare} style={styles.fill}>
        <View style={styles.fill} onLayout={({ nativeEvent }) => setCramped(nativeEvent.layout.height < LEAST_ROOM * textScale)}>
          {children(cramped)}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
