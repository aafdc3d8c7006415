import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../contexts/layout';
import { usePullToRefresh } from '../contexts/pullToRefresh';
import { makeStyles } from '../contexts/theme';
import { space } from '../utils/theme';
import { AboveKeyboard } from './AboveKeyboard';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  /** For a screen that the navigator gives no header. */
  header?: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** False for a screen that holds its own list: no padding and no width limit. */
  scroll?: boolean;
  offlineBanner?: boolean;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
}

export function Screen(props: PropsWithChildren<ScreenProps>): ReactElement {
  const { header, footer, scroll = true, offlineBanner = true, onRefresh, contentStyle, scrollRef, children } = props;
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const pull = usePullToRefresh(onRefresh);

  const body = (cramped: boolean): ReactElement => {
    const pinned = !!footer && !(cramped && scroll);
    return (
      <>
        <View style={[styles.fill, { paddingLeft: left, paddingRight: right }]}>
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="interactive"
              refreshControl={onRefresh && <RefreshControl {...pull} />}
              contentContainerStyle={[styles.column, styles.content, { paddingBottom: space.lg + (pinned ? 0 : bottom) }, contentStyle]}
            >
              {children}
              {!pinned && footer}
            </ScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
        </View>
        {pinned && (
          <View style={[styles.footer, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
            <View style={[styles.column, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </>
    );
  };

  return (
    <View style={styles.page}>
      {header}
      {offlineBanner && <OfflineBanner />}
      <AboveKeyboard spare={footer ? bottom : 0}>{body}</AboveKeyboard>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.readable, alignSelf: 'center', paddingHorizontal: space.md },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.md },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
  footerContent: { gap: space.sm, paddingVertical: space.sm + space.xs },
}));
