import { collapseEqualSets, formatCompactSet } from '@muster/core/history/log-format';
import { isSetCompleted } from '@muster/core/player/draft-queries';
import { listStepFields } from '@muster/core/player/step-fields';
import type { Exercise } from '@muster/core/training/draft';
import type { SetField } from '@muster/core/training/log';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../components/theme';
import { Column } from '../../../components/ui/Column';
import { Divider } from '../../../components/ui/Divider';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../sync/selectors';
import { ColumnHeading } from '../../history/sets/ColumnHeading';
import { describeSetField } from '../../history/sets/set-fields';
import { selectPreviousSets } from '../selectors';
import { columnStyles } from './set-table-styles';
import { SetRow } from './SetRow';
import { SetTableFooter } from './SetTableFooter';

/** Below this width, in points at the default text size, last time's figures move under the table. */
const MIN_PREVIOUS_COLUMN_WINDOW_WIDTH = 360;

function HeadingRow({
  fields,
  hasPreviousColumn,
}: {
  fields: SetField[];
  hasPreviousColumn: boolean;
}) {
  const units = useAppSelector(selectUnits);
  return (
    <Row aria-hidden gap="xs" style={styles.headings}>
      <ColumnHeading label="Set" style={columnStyles.number} />
      {hasPreviousColumn ? <ColumnHeading label="Last time" style={columnStyles.previous} /> : null}
      {fields.map((field) => (
        <ColumnHeading
          key={field}
          label={describeSetField(field, units).heading}
          style={field === 'loadKg' ? columnStyles.wideField : columnStyles.field}
        />
      ))}
      <View style={columnStyles.tick} />
    </Row>
  );
}

export interface ExerciseBodyProps {
  exercise: Exercise;
  isMain: boolean;
  isActive: boolean;
}

export function SetTable({ exercise, isMain, isActive }: ExerciseBodyProps) {
  const { id, step, sets } = exercise;
  const { width, fontScale } = useWindowDimensions();
  const units = useAppSelector(selectUnits);
  const previousSets = useAppSelector((state) =>
    isMain ? selectPreviousSets(state, step.movementId) : undefined,
  );

  const fields = listStepFields(step, isMain);
  const hasPreviousColumn =
    previousSets !== undefined && width / fontScale >= MIN_PREVIOUS_COLUMN_WINDOW_WIDTH;
  const nextSetIndex = isActive ? sets.findIndex((set) => !isSetCompleted(set)) : -1;

  return (
    <>
      <Column gap="sm">
        <HeadingRow fields={fields} hasPreviousColumn={hasPreviousColumn} />
        {sets.map((set, setIndex) => (
          <SetRow
            key={`${step.movementId}/${setIndex}`}
            exerciseId={id}
            setIndex={setIndex}
            step={step}
            set={set}
            fields={fields}
            previousSets={hasPreviousColumn ? previousSets : undefined}
            isNext={setIndex === nextSetIndex}
          />
        ))}
        {previousSets && !hasPreviousColumn ? (
          <Text variant="small" color="muted">
            {`Last time: ${collapseEqualSets(previousSets.map((set) => formatCompactSet(set, units))).join(', ')}`}
          </Text>
        ) : null}
        <Divider />
      </Column>
      <SetTableFooter exercise={exercise} />
    </>
  );
}

const styles = StyleSheet.create({ headings: { paddingTop: spacing.xs } });
