import type { EnduranceStep } from '@muster/core/catalogue/workout';
import { listStepTargets } from '@muster/core/player/step-targets';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../components/theme';
import { Column } from '../../../components/ui/Column';
import { Figure } from '../../../components/ui/Figure';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../sync/selectors';

export function StepTargets({ step }: { step: EnduranceStep }) {
  const units = useAppSelector(selectUnits);
  const targets = listStepTargets(step, units);
  const tileStyle = [styles.tile, targets.length % 2 === 0 && styles.pairedTile];

  return (
    <Row wrap align="stretch">
      {targets.map(({ label, value, unit, caption }) => (
        <Column key={label} accessible style={tileStyle}>
          <Text variant="label" color="muted">
            {label}
          </Text>
          <Figure value={value} unit={unit} />
          <Text variant="small" color="muted">
            {caption}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 80,
    paddingVertical: spacing.md,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  pairedTile: { flexBasis: '40%' },
});
