import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../components/theme';
import { Text } from '../../../components/ui/Text';

export function QuoteBlock({ title, text }: { title: string; text: string }) {
  return (
    <View style={styles.quote}>
      <Text variant="smallStrong" color="accent" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="small" color="muted" numberOfLines={2}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { paddingLeft: spacing.sm, borderLeftWidth: 2, borderColor: colors.accent },
});
