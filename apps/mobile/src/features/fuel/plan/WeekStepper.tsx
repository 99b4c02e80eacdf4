import { formatDate, type DateRange } from '@muster/core/lib/dates';
import { Column } from '../../../components/ui/Column';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';

interface WeekStepperProps {
  week: DateRange;
  bounds: DateRange;
  onStep: (weekCount: -1 | 1) => void;
}

export function WeekStepper({ week, bounds, onStep }: WeekStepperProps) {
  return (
    <Row>
      <IconButton
        isRaised
        icon="chevron-back"
        label="Previous week"
        isDisabled={week.from <= bounds.from}
        onPress={() => onStep(-1)}
      />
      <Column fill>
        <Text aria-live="polite" variant="bodyStrong" align="center">
          {`${formatDate(week.from)} to ${formatDate(week.to)}`}
        </Text>
      </Column>
      <IconButton
        isRaised
        icon="chevron-forward"
        label="Next week"
        isDisabled={week.to >= bounds.to}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
