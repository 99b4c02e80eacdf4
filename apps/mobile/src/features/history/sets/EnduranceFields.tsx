import { formatSetPace } from '@muster/core/history/log-format';
import type { SetValues } from '@muster/core/training/log';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/ui/Column';
import { DurationField } from '../../../components/ui/DurationField';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../sync/selectors';
import { FigureInput } from './FigureInput';
import { describeSetField } from './set-fields';
import { SetError } from './SetError';
import { useSetInputs, type EditSetValue } from './use-set-inputs';

const FIGURE_FIELDS = ['distanceM', 'gainM', 'packKg', 'averageHr'] as const;

interface EnduranceFieldsProps {
  /** Names the set in each input's spoken label. */
  label: string;
  values: SetValues;
  onEdit: EditSetValue;
  /** Omit where a clock or another field supplies the time. */
  hasTimeField?: boolean;
}

export function EnduranceFields({ label, values, onEdit, hasTimeField }: EnduranceFieldsProps) {
  const units = useAppSelector(selectUnits);
  const { getInputProps, errorMessage } = useSetInputs(label, values, onEdit, 'outing');
  const pace = formatSetPace(values, units);

  return (
    <Column gap="sm">
      {hasTimeField ? (
        <DurationField
          label={`${label} time`}
          hint={values.reps ? 'All repeats together, without the recoveries.' : undefined}
          unit="seconds"
          value={values.durationSec}
          onChange={(value) => onEdit('durationSec', value)}
        />
      ) : null}
      <Row align="flex-start">
        {FIGURE_FIELDS.map((field) => (
          <Column key={field} fill gap="xs" style={field === 'distanceM' && styles.wide}>
            <FigureInput {...getInputProps(field)} />
            <Text aria-hidden variant="small" color="muted" align="center">
              {describeSetField(field, units, 'outing').label}
            </Text>
          </Column>
        ))}
      </Row>
      <SetError message={errorMessage} />
      {hasTimeField && pace ? <Text variant="bodyStrong">{`Pace ${pace}`}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ wide: { flex: 1.4 } });
