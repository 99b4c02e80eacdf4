import { StyleSheet } from 'react-native';
import { sizes } from '../../components/theme';
import { Column } from '../../components/ui/Column';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';

interface ServingsStepperProps {
  label: string;
  value: number;
  /** Also the minimum. */
  step?: number;
  max: number;
  onChange: (value: number) => void;
}

export function ServingsStepper({ label, value, step = 1, max, onChange }: ServingsStepperProps) {
  return (
    <Row gap="xs">
      <Column fill>
        <Text variant="bodyStrong">{label}</Text>
      </Column>
      <IconButton
        isRaised
        icon="remove"
        label="Fewer servings"
        isDisabled={value <= step}
        onPress={() => onChange(Math.max(value - step, step))}
      />
      <Text aria-live="polite" variant="figure" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        isRaised
        icon="add"
        label="More servings"
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(value + step, max))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: sizes.touchTarget } });
