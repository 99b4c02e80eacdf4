import {
  groupConsecutiveSets,
  listGroupFields,
  type SetGroup,
} from '@muster/core/history/set-groups';
import { MAX_SETS_PER_LOG, type LoggedSet, type SetField } from '@muster/core/training/log';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../components/theme';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { TextButton } from '../../../components/ui/TextButton';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../sync/selectors';
import { ColumnHeading } from './ColumnHeading';
import { EnduranceFields } from './EnduranceFields';
import { FigureInput } from './FigureInput';
import { describeSetField } from './set-fields';
import { SetError } from './SetError';
import { useSetInputs, type EditSetValue } from './use-set-inputs';

interface SetEditorProps {
  label: string;
  set: LoggedSet;
  fields: SetField[];
  onEdit: EditSetValue;
  onRemove: () => void;
}

function LiftSetEditor({ label, set, fields, onEdit, onRemove }: SetEditorProps) {
  const { getInputProps, errorMessage } = useSetInputs(label, set, onEdit);
  return (
    <Column gap="xs">
      <Row>
        {fields.map((field) => (
          <FigureInput key={field} {...getInputProps(field)} style={styles.field} />
        ))}
        <IconButton
          icon="trash-outline"
          size={20}
          color="muted"
          label={`Remove ${label}`}
          onPress={onRemove}
        />
      </Row>
      <SetError message={errorMessage} />
    </Column>
  );
}

function EnduranceSetEditor({ label, set, onEdit, onRemove }: SetEditorProps) {
  return (
    <Column>
      <EnduranceFields hasTimeField label={label} values={set} onEdit={onEdit} />
      <Row justify="flex-end">
        <TextButton label="Remove" accessibilityLabel={`Remove ${label}`} onPress={onRemove} />
      </Row>
    </Column>
  );
}

interface GroupEditorProps {
  group: SetGroup;
  canAddSet: boolean;
  onChange: (sets: LoggedSet[]) => void;
}

function GroupEditor({ group: { movementName, sets }, canAddSet, onChange }: GroupEditorProps) {
  const units = useAppSelector(selectUnits);
  const { isEndurance } = sets[0];
  const fields = listGroupFields(sets);
  const SetEditor = isEndurance ? EnduranceSetEditor : LiftSetEditor;

  return (
    <Card gap="sm">
      <Row justify="space-between">
        <Text role="heading" variant="heading">
          {movementName}
        </Text>
        {canAddSet && !isEndurance ? (
          <TextButton
            label="+ Add set"
            accessibilityLabel={`Add set of ${movementName}`}
            onPress={() => onChange([...sets, ...sets.slice(-1)])}
          />
        ) : null}
      </Row>
      {isEndurance ? null : (
        <Row aria-hidden style={styles.headings}>
          {fields.map((field) => (
            <ColumnHeading
              key={field}
              label={describeSetField(field, units).heading}
              style={styles.field}
            />
          ))}
        </Row>
      )}
      {sets.map((set, index) => (
        <SetEditor
          key={index}
          label={
            isEndurance && sets.length === 1 ? movementName : `${movementName}, set ${index + 1}`
          }
          set={set}
          fields={fields}
          onEdit={(field, value) => onChange(sets.toSpliced(index, 1, { ...set, [field]: value }))}
          onRemove={() => onChange(sets.toSpliced(index, 1))}
        />
      ))}
    </Card>
  );
}

export function SetsEditor({
  sets,
  onChange,
}: {
  sets: LoggedSet[];
  onChange: (sets: LoggedSet[]) => void;
}) {
  return groupConsecutiveSets(sets).map((group, groupIndex) => (
    <GroupEditor
      key={groupIndex}
      group={group}
      canAddSet={sets.length < MAX_SETS_PER_LOG}
      onChange={(groupSets) =>
        onChange(sets.toSpliced(group.startIndex, group.sets.length, ...groupSets))
      }
    />
  ));
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  headings: { paddingRight: sizes.touchTarget + spacing.sm },
});
