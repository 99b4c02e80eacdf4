import { formatClockResult, formatSet } from '@muster/core/history/log-format';
import { groupConsecutiveSets, type SetGroup } from '@muster/core/history/set-groups';
import type { LogContent } from '@muster/core/training/log';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../sync/selectors';

function Entry({ title, lines }: { title: string; lines: string[] }) {
  return (
    <Column accessible>
      <Text variant="bodyStrong">{title}</Text>
      {lines.map((line, index) => (
        <Text key={index} color="muted">
          {line}
        </Text>
      ))}
    </Column>
  );
}

function SetGroupEntry({ group: { movementName, sets } }: { group: SetGroup }) {
  const units = useAppSelector(selectUnits);
  const lines = sets.map((set) => formatSet(set, units));
  const areAllEqual = lines.length > 1 && new Set(lines).size === 1;
  return (
    <Entry
      title={movementName}
      lines={areAllEqual ? [`${lines.length} sets of ${lines[0]}`] : lines}
    />
  );
}

export function LogSetsCard({ content: { sets, clockResults } }: { content: LogContent }) {
  if (sets.length === 0 && !clockResults?.length) return null;
  return (
    <Card label="What you did">
      {clockResults?.map((result) => (
        <Entry key={result.blockIndex} title={result.title} lines={[formatClockResult(result)]} />
      ))}
      {groupConsecutiveSets(sets).map((group) => (
        <SetGroupEntry key={group.startIndex} group={group} />
      ))}
    </Card>
  );
}
