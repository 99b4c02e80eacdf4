import { StyleSheet } from 'react-native';
import { colors, radii } from '../theme';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  /** Spoken, not shown. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between views of one screen. For a value in a form, use `ChoiceField`. */
export function Segments<Value>({ label, options, value, onChange }: SegmentsProps<Value>) {
  return (
    <Row role="tablist" aria-label={label} gap="none" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'onAccent' : 'muted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: radii.control, backgroundColor: colors.card },
  segment: { flexGrow: 1, flexShrink: 1, alignItems: 'center', borderRadius: radii.control - 2 },
  selected: { backgroundColor: colors.text },
});
