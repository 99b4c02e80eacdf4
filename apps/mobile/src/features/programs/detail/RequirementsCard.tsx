import type { Program } from '@muster/core/catalogue/program';
import { roundToIncrement } from '@muster/core/lib/math';
import { roundPackWeight } from '@muster/core/training/weights';
import {
  formatDistance,
  formatDuration,
  formatElevation,
  formatWeight,
} from '@muster/core/units/format';
import { ELEVATION_UNITS, type UnitSystem } from '@muster/core/units/units';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../sync/selectors';

/** To the nearest 100 m or 100 ft. */
function formatApproximateGain(gainM: number, units: UnitSystem): string {
  return formatElevation(roundToIncrement(gainM, 100 * ELEVATION_UNITS[units].factor), units);
}

function describeEntry(entry: Program['entry'], units: UnitSystem): string[] {
  const { weeklyDurationSec, longestRunSec, longestWalkM, packKg, weeklyGainM } = entry;
  const sentences = [
    `You train for about ${formatDuration(weeklyDurationSec)} a week.`,
    longestRunSec && `You have run for ${formatDuration(longestRunSec)} in the last month.`,
    longestWalkM &&
      `You have walked ${formatDistance(longestWalkM, units)} in one outing this past month.`,
    packKg && `You are used to a pack of ${formatWeight(roundPackWeight(packKg, units), units)}.`,
    weeklyGainM &&
      `You climb about ${formatApproximateGain(weeklyGainM, units)} a week, on hills or stairs.`,
  ];
  return sentences.filter((sentence) => typeof sentence === 'string');
}

export function RequirementsCard({ program }: { program: Program }) {
  const units = useAppSelector(selectUnits);
  return (
    <Card label="What it assumes" gap="sm">
      {[...describeEntry(program.entry, units), ...program.requirements].map((requirement) => (
        <Row key={requirement} align="flex-start">
          <Icon name="remove" color="muted" />
          <Text>{requirement}</Text>
        </Row>
      ))}
    </Card>
  );
}
