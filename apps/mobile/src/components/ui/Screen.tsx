import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** The connection and storage warnings that every screen shows under its header. */
export const StatusBannerContext = createContext<ReactNode>(null);

/** True above the tab bar, which takes the bottom inset itself. */
export const HasTabBarContext = createContext(false);

interface ScreenProps extends ScreenHeaderProps {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the child is a list that scrolls itself, and give it `screenContentStyle`. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The page frame. It owns the safe-area insets and keyboard avoidance. */
export function Screen({ footer, isScrollable = true, children, ...header }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = use(HasTabBarContext) ? 0 : insets.bottom;
  const bottomPadding = { paddingBottom: spacing.lg + bottomInset };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which is already padded.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <ScreenHeader {...header} />
      {use(StatusBannerContext)}
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, footer ? null : bottomPadding]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.screen, footer ? null : { paddingBottom: bottomInset }]}>
          {children}
        </View>
      )}
      {footer ? <View style={[styles.footer, bottomPadding]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});

export const screenContentStyle = styles.content;
