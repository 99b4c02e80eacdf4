import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';
import { Touchable } from './Touchable';

interface ToggleProps {
  /** Spoken, not shown. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, value, onChange, isDisabled }: ToggleProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: radii.pill, backgroundColor: colors.inactive },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.text },
});
