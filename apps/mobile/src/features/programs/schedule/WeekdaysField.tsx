import { countWeeksNeeded, type Program } from '@muster/core/catalogue/program';
import { formatCount } from '@muster/core/lib/text';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { Field } from '../../../components/ui/Field';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { WEEKDAYS, formatWeekdays } from '../descriptions';

/** Seven touch targets fit across a card from this width, in points at the default text size. */
const MIN_SINGLE_ROW_WINDOW_WIDTH = 390;

interface WeekdaysFieldProps {
  program: Program;
  value: number[];
  onChange: (weekdays: number[]) => void;
  errorMessage?: string;
}

function describeSlowerPlan(program: Program, dayCount: number): string | null {
  if (dayCount === 0 || dayCount >= program.daysPerWeek) return null;
  const weekCount = countWeeksNeeded(program, dayCount);
  return `On ${formatCount(dayCount, 'day')} a week, the whole program takes about ${weekCount} weeks instead of ${program.weeks}.`;
}

export function WeekdaysField({ program, value, onChange, errorMessage }: WeekdaysFieldProps) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SINGLE_ROW_WINDOW_WIDTH;

  function toggleWeekday(weekday: number) {
    onChange(
      value.includes(weekday) ? value.filter((other) => other !== weekday) : [...value, weekday],
    );
  }

  return (
    <>
      <Field
        label="Training days"
        hint={`Choose up to ${program.daysPerWeek}. It is written for ${formatWeekdays(program.suggestedWeekdays)}.`}
        errorMessage={errorMessage}
      >
        <Row role="group" aria-label="Training days" wrap style={styles.weekdays}>
          {WEEKDAYS.map(({ weekday, name }) => (
            <View key={weekday} style={isNarrow ? styles.quarterCell : styles.cell}>
              <Chip
                role="checkbox"
                label={name.slice(0, 2)}
                accessibilityLabel={name}
                isSelected={value.includes(weekday)}
                onPress={() => toggleWeekday(weekday)}
              />
            </View>
          ))}
        </Row>
      </Field>
      <Notice tone="info" message={describeSlowerPlan(program, value.length)} />
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { gap: 2 },
  cell: { flexGrow: 1 },
  quarterCell: { width: '24%' },
});
