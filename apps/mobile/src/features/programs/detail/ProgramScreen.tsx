import type { Program } from '@muster/core/catalogue/program';
import { joinDetails } from '@muster/core/lib/text';
import { formatClock } from '@muster/core/units/format';
import { router } from 'expo-router';
import { useState } from 'react';
import { goBack } from '../../../components/navigation';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { FigureRow } from '../../../components/ui/FigureRow';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../sync/selectors';
import { formatGoalEvent, formatProgramKind } from '../descriptions';
import { resumeProgram } from '../enrollment-actions';
import { ProgramRoute } from '../ProgramRoute';
import { selectActiveEnrollment, selectOpenEnrollment } from '../selectors';
import { WeeklyVolumeCard } from '../WeeklyVolumeCard';
import { RequirementsCard } from './RequirementsCard';
import { WeekBrowser } from './WeekBrowser';

const STOP_SIGNS =
  'Whatever your score, stop and get help if you have chest pain, faintness, confusion in the heat, dark urine, a fever, pain at one spot on a bone, or numb arms.';

function ProgramActions({ programId }: { programId: string }) {
  const dispatch = useAppDispatch();
  const enrollment = useAppSelector((state) => selectOpenEnrollment(state, programId));
  const hasActiveProgram = useAppSelector(selectActiveEnrollment) !== undefined;
  const openPlan = () => router.dismissTo('/train?section=plan');
  const openSetup = () => router.push(`/programs/${programId}/setup`);

  if (!enrollment) {
    const label = hasActiveProgram ? 'Switch to this program' : 'Start this program';
    return <Button variant="primary" label={label} onPress={openSetup} />;
  }
  if (enrollment.status === 'active') return <Button label="Open your plan" onPress={openPlan} />;

  const handleResume = () => {
    void dispatch(resumeProgram(enrollment));
    openPlan();
  };
  return (
    <Row>
      <Button fill variant="primary" label="Resume" onPress={handleResume} />
      <Button fill label="Start again" onPress={openSetup} />
    </Row>
  );
}

function OverviewCard({ program }: { program: Program }) {
  const units = useAppSelector(selectUnits);
  const { goalEvent } = program;
  return (
    <Card>
      <Text>{program.summary}</Text>
      <FigureRow
        figures={[
          { label: 'Weeks', value: String(program.weeks) },
          { label: 'Days a week', value: String(program.daysPerWeek) },
          { label: 'Workouts', value: String(program.workouts.length) },
        ]}
      />
      {goalEvent ? (
        <>
          <Divider />
          <ListRow
            icon="flag-outline"
            title={`Goal: ${goalEvent.name}`}
            subtitle={joinDetails(
              formatGoalEvent(goalEvent, units),
              goalEvent.standardSec !== undefined && `in ${formatClock(goalEvent.standardSec)}`,
            )}
          />
        </>
      ) : null}
    </Card>
  );
}

function TagsCard({ label, tags }: { label: string; tags: readonly string[] }) {
  if (tags.length === 0) return null;
  return (
    <Card label={label}>
      <Row wrap>
        {tags.map((tag) => (
          <Badge key={tag} label={tag} />
        ))}
      </Row>
    </Card>
  );
}

function ProgramDetail({ program }: { program: Program }) {
  const [week, setWeek] = useState(1);
  return (
    <Screen
      eyebrow={formatProgramKind(program)}
      title={program.title}
      onBack={goBack}
      footer={<ProgramActions programId={program.id} />}
    >
      <OverviewCard program={program} />
      <TagsCard label="Who it is for" tags={program.audience} />
      <RequirementsCard program={program} />
      <TagsCard label="Equipment" tags={program.equipment} />
      <WeeklyVolumeCard program={program} highlightedWeek={week} onSelectWeek={setWeek} />
      <WeekBrowser program={program} week={week} onChangeWeek={setWeek} />
      <Notice title="When to stop" message={STOP_SIGNS} />
    </Screen>
  );
}

export function ProgramScreen() {
  return <ProgramRoute>{(program) => <ProgramDetail program={program} />}</ProgramRoute>;
}
