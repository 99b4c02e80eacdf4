import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../components/theme';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { formatUnreadCount } from '../format';

interface LatestButtonProps {
  unreadCount: number;
  onPress: () => void;
}

export function LatestButton({ unreadCount, onPress }: LatestButtonProps) {
  const unreadLabel = unreadCount > 0 ? formatUnreadCount(unreadCount) : null;
  return (
    <Touchable
      aria-label={unreadLabel ? `Go to latest, ${unreadLabel}` : 'Go to latest'}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Row gap="xs">
        {unreadLabel ? (
          <Text variant="smallStrong" color="onAccent">
            {unreadLabel}
          </Text>
        ) : null}
        <Icon name="arrow-down" color="onAccent" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
