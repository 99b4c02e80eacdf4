import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, radii, spacing } from '../theme';
import { Text } from './Text';

const TOAST_DURATION_MS = 2500;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible, onPress }) =>
    isVisible ? (
      <Pressable role="status" onPress={onPress} style={styles.toast}>
        <Text variant="bodyStrong" color="onAccent" align="center">
          {text1}
        </Text>
      </Pressable>
    ) : null,
};

export function showToast(message: string): void {
  Toast.show({ text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.sm}
      visibilityTime={TOAST_DURATION_MS}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: 260,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
});
