import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardOpen } from '../hooks/useIsKeyboardOpen';
import { useTheme } from '../theme/ThemeContext';
import { spacing } from '../theme/tokens';
import { ScreenChromeContext } from './ScreenChrome';
import { useRefreshControl } from './useRefreshControl';

type Props = PropsWithChildren<{
  header?: ReactNode;
  /** The main action, fixed above the home bar and the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  onRefresh?(): unknown;
}>;

/** The frame of every screen: safe areas, keyboard, header, the role's notices and a footer. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: Props): ReactNode {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  // On a small phone, the notices and the keyboard would leave no room for the focused field.
  const isKeyboardOpen = useIsKeyboardOpen();
  const { notices } = useContext(ScreenChromeContext);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = isAboveTabBar ? 0 : insets.bottom;
  const backgroundColor = footer ? colors.card : colors.background;
  return (
    <View style={[styles.fill, { backgroundColor, paddingBottom }]}>
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.background }]}
      >
        <View style={[styles.top, { paddingTop: insets.top + spacing.md }]}>
          {header}
          {isFocused && !isKeyboardOpen && notices}
        </View>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.content]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, { backgroundColor, borderColor: colors.border }]}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.xl + spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
