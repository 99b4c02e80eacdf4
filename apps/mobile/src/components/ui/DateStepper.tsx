import { addDays } from '@muster/core/lib/dates';
import { Column } from './Column';
import type { DateInputProps } from './date-input-props';
import { DateInput } from './DateInput';
import { IconButton } from './IconButton';
import { Row } from './Row';

/** A date picker between buttons for the previous and the next day. */
export function DateStepper(props: DateInputProps) {
  const { value, onChange, min, max } = props;
  return (
    <Row>
      <IconButton
        isRaised
        icon="chevron-back"
        label="Previous day"
        isDisabled={value === min}
        onPress={() => onChange(addDays(value, -1))}
      />
      <Column fill align="center">
        <DateInput {...props} />
      </Column>
      <IconButton
        isRaised
        icon="chevron-forward"
        label="Next day"
        isDisabled={value === max}
        onPress={() => onChange(addDays(value, 1))}
      />
    </Row>
  );
}
