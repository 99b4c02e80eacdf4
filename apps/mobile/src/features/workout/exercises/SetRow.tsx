import { isExternallyLoaded } from '@muster/core/catalogue/movement';
import { formatCompactSet } from '@muster/core/history/log-format';
import { isSetCompleted } from '@muster/core/player/draft-queries';
import type { DraftSet } from '@muster/core/training/draft';
import type { LoggedSet, SetField } from '@muster/core/training/log';
import type { PrescribedStep } from '@muster/core/training/prescription';
import { View } from 'react-native';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../sync/selectors';
import { FigureInput } from '../../history/sets/FigureInput';
import { SetError } from '../../history/sets/SetError';
import { useSetInputs } from '../../history/sets/use-set-inputs';
import { columnStyles } from './set-table-styles';
import { TickButton } from './TickButton';
import { useDraftSet } from './use-draft-set';

interface SetRowProps {
  exerciseId: number;
  setIndex: number;
  step: PrescribedStep;
  set: DraftSet;
  fields: SetField[];
  /** Omitted when the table has no column for them. */
  previousSets?: LoggedSet[];
  isNext: boolean;
}

function PreviousSet({ set, onCopy }: { set?: LoggedSet; onCopy: (set: LoggedSet) => void }) {
  const units = useAppSelector(selectUnits);
  if (!set) return <View style={columnStyles.previous} />;

  const figures = formatCompactSet(set, units);
  return (
    <Touchable
      aria-label={`Use last time’s ${figures}`}
      onPress={() => onCopy(set)}
      style={columnStyles.previous}
    >
      <Text variant="small" color="muted" align="center">
        {figures}
      </Text>
    </Touchable>
  );
}

function getPlaceholder(field: SetField, step: PrescribedStep): string | undefined {
  if (field === 'loadKg' && isExternallyLoaded(step.movementKind)) return 'choose load';
  return field === 'reps' && step.kind === 'sets' && step.reps === undefined ? 'max' : undefined;
}

export function SetRow({
  exerciseId,
  setIndex,
  step,
  set,
  fields,
  previousSets,
  isNext,
}: SetRowProps) {
  const label = `${step.movementName}, set ${setIndex + 1}`;
  const { values, editValue, tickSet, untickSet } = useDraftSet({ exerciseId, setIndex }, set);
  const { getInputProps, errorMessage } = useSetInputs(label, values, editValue);
  const pendingStatus = isNext ? 'next' : 'pending';
  const status = isSetCompleted(set) ? 'completed' : pendingStatus;

  function copyPreviousSet(previousSet: LoggedSet) {
    for (const field of fields) {
      const value = previousSet[field];
      if (field !== 'rpe' && typeof value === 'number') editValue(field, value);
    }
  }

  return (
    <>
      <Row gap="xs">
        <Text aria-hidden variant="bodyStrong" align="center" style={columnStyles.number}>
          {setIndex + 1}
        </Text>
        {previousSets ? (
          <PreviousSet set={previousSets[setIndex]} onCopy={copyPreviousSet} />
        ) : null}
        {fields.map((field) => (
          <FigureInput
            key={field}
            {...getInputProps(field)}
            status={status}
            placeholder={getPlaceholder(field, step)}
            style={field === 'loadKg' ? columnStyles.wideField : columnStyles.field}
          />
        ))}
        <TickButton label={label} status={status} onTick={tickSet} onUntick={untickSet} />
      </Row>
      <SetError message={errorMessage} />
    </>
  );
}
