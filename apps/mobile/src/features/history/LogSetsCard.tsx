import { collapseEqualSets, formatClockResult, formatSet } from '@muster/core/history/log-format';
import {
  getMovementName,
  groupConsecutiveSets,
  type SetGroup,
} from '@muster/core/history/set-groups';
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
  const lines = collapseEqualSets(sets.map((set) => formatSet(set, units)));
  return <Entry title={movementName} lines={lines} />;
}

export function LogSetsCard({ content: { sets, clockResults } }: { content: LogContent }) {
  if (sets.length === 0 && !clockResults?.length) return null;
  const workingSets = sets.filter((set) => !set.isPreparatory);
  const preparatoryNames = new Set(sets.filter((set) => set.isPreparatory).map(getMovementName));

  return (
    <Card label="What you did">
      {clockResults?.map((result) => (
        <Entry key={result.blockIndex} title={result.title} lines={[formatClockResult(result)]} />
      ))}
      {groupConsecutiveSets(workingSets).map((group) => (
        <SetGroupEntry key={group.startIndex} group={group} />
      ))}
      {preparatoryNames.size > 0 ? (
        <Entry title="Warm-up and cool-down" lines={[[...preparatoryNames].join(', ')]} />
      ) : null}
    </Card>
  );
}
