import { useEffect, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../contexts/layout';
import { makeStyles } from '../contexts/theme';
import { space } from '../utils/theme';
import { carryToastOver } from '../utils/toast';
import { AboveKeyboard } from './AboveKeyboard';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** At the usual size of text, the least height for a title, a field and a pinned footer. With less, the footer scrolls. */
const LEAST_ROOM = 260;

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself; it then has no padding either. */
  scroll?: boolean;
  /** Keeps the full height, for content that grows and shrinks as one types. */
  tall?: boolean;
  /** Slides in from the left, at full height. */
  side?: boolean;
  /** Outlasts a visit to another screen. */
  lasting?: boolean;
}

/**
 * A bottom sheet on a phone and a dialog on a wide screen. Its content mounts only while it is open.
 * iOS cannot show two side by side: to open a sheet from a sheet, put it among the first one's children.
 */
export function Sheet(props: PropsWithChildren<SheetProps>): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  if (!props.visible) return null;
  return (
    <Overlay label={props.title} onClose={props.onClose} lasting={props.lasting}>
      <View style={styles.scrim}>
        <AboveKeyboard spare={props.footer ? bottom : 0}>
          <Panel {...props} />
        </AboveKeyboard>
      </View>
    </Overlay>
  );
}

function Panel(props: PropsWithChildren<SheetProps>): ReactElement {
  const { title, onClose, footer, scroll = true, tall, side, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { wide, textScale } = useLayout();
  const dialog = wide && !side;
  const [cramped, setCramped] = useState(false);
  const [distance] = useState(() => new Animated.Value(side ? -120 : 64));

  useEffect(() => {
    Animated.timing(distance, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' }).start();
    return carryToastOver;
  }, [distance]);

  const shape = side ? [styles.side, { paddingTop: insets.top }] : [dialog ? styles.dialog : styles.bottom, tall && styles.tall];
  const pinned = !!footer && !(cramped && scroll);
  const edges = !dialog && { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: side ? 0 : insets.right };
  const fit = tall || side ? styles.filling : styles.snug;
  const motion = { transform: [side ? { translateX: distance } : { translateY: distance }] };

  return (
    <View
      onLayout={({ nativeEvent }) => setCramped(nativeEvent.layout.height < LEAST_ROOM * textScale)}
      style={[styles.stage, dialog && styles.centred, !side && { paddingTop: insets.top + (cramped ? 0 : space.lg) }]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
      <Animated.View accessibilityViewIsModal onAccessibilityEscape={onClose} style={[styles.panel, shape, edges, motion]}>
        <View style={styles.top}>
          <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </View>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            style={fit}
            contentContainerStyle={styles.content}
          >
            {children}
            {!pinned && footer}
          </ScrollView>
        ) : (
          <View style={fit}>{children}</View>
        )}
        {pinned && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center', paddingBottom: space.lg },
  panel: { flexShrink: 1, backgroundColor: colors.card, ...shadow.high },
  bottom: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  dialog: { width: size.dialog, borderRadius: radius.lg },
  side: { flex: 1, width: '88%', maxWidth: 380 },
  tall: { height: 760 },
  top: { flexDirection: 'row', alignItems: 'center', minHeight: size.header, paddingLeft: space.md, paddingRight: space.sm },
  title: { flex: 1, paddingVertical: space.sm },
  filling: { flexGrow: 1, flexShrink: 1 },
  // On a phone, unlike in a browser, a child that may grow stretches its parent to all the room there is.
  snug: { flexGrow: 0, flexShrink: 1 },
  content: { gap: space.md, padding: space.md, paddingTop: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
