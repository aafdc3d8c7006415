import { useRef, type PropsWithChildren, type ReactElement, type ReactNode, type Ref } from 'react';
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
  const footerScroll = useRef<ScrollView>(null);
  const pull = usePullToRefresh(onRefresh);

  return (
    <View style={styles.page}>
      {header}
      {offlineBanner && <OfflineBanner />}
      <AboveKeyboard spare={footer ? bottom : 0}>
        <View style={[styles.fill, { paddingLeft: left, paddingRight: right }]}>
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              // So that the arrow keys can scroll it even if it holds no control.
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="interactive"
              refreshControl={onRefresh && <RefreshControl {...pull} />}
              contentContainerStyle={[styles.column, styles.content, { paddingBottom: space.lg + (footer ? 0 : bottom) }, contentStyle]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
        </View>
        {!!footer && (
          <View style={[styles.footer, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
            <ScrollView
              ref={footerScroll}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              style={styles.footerScroll}
              onContentSizeChange={() => footerScroll.current?.scrollToEnd({ animated: false })}
              contentContainerStyle={[styles.column, styles.footerContent]}
            >
              {footer}
            </ScrollView>
          </View>
        )}
      </AboveKeyboard>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.readable, alignSelf: 'center', paddingHorizontal: space.md },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.md },
  // With large text a footer can outgrow the screen. It then scrolls, starting at its buttons.
  footer: { maxHeight: '50%', backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
  footerScroll: { flexGrow: 0 },
  footerContent: { gap: space.sm, paddingVertical: space.sm + space.xs },
}));
