import type { ProgramSummary } from '@muster/core/catalogue/program';
import { router } from 'expo-router';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../store/hooks';
import { formatProgramKind, formatProgramLength } from './descriptions';
import { selectOpenEnrollment } from './selectors';

interface ProgramCardProps {
  program: ProgramSummary;
  isRecommended?: boolean;
}

function ProgramBadge({ program, isRecommended }: ProgramCardProps) {
  const status = useAppSelector((state) => selectOpenEnrollment(state, program.id)?.status);
  if (status === 'active') return <Badge label="Current" tone="green" />;
  if (status === 'paused') return <Badge label="Paused" />;
  return isRecommended ? <Badge label="Recommended" tone="accent" /> : null;
}

export function ProgramCard({ program, isRecommended }: ProgramCardProps) {
  return (
    <Card
      label={formatProgramKind(program)}
      accessory={<ProgramBadge program={program} isRecommended={isRecommended} />}
      gap="sm"
      onPress={() => router.push(`/programs/${program.id}`)}
    >
      <Text variant="heading">{program.title}</Text>
      <Text color="muted">{program.summary}</Text>
      <Row justify="space-between">
        <Text variant="smallStrong">{formatProgramLength(program)}</Text>
        <Icon name="chevron-forward" color="muted" />
      </Row>
    </Card>
  );
}
