import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  onPress: () => void;
}

/** A small action at the end of a line of text. */
export function TextButton({ label, accessibilityLabel = label, onPress }: TextButtonProps) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()}>
      <Text variant="smallStrong" align="right">
        {label}
      </Text>
    </Touchable>
  );
}
