import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

export interface SheetContent {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

interface SheetPanelProps extends SheetContent {
  /** True while a nested sheet is drawn over this one. */
  isCovered: boolean;
}

/** One sheet and the scrim behind it. It fills its parent. */
export function SheetPanel({ title, onClose, isCovered, children }: SheetPanelProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      // A flattened view has no native children, so VoiceOver's escape gesture would miss it.
      collapsable={false}
      aria-hidden={isCovered}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop: insets.top + spacing.xl }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <Row justify="space-between" style={styles.header}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
