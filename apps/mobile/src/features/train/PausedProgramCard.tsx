import { formatDate } from '@muster/core/lib/dates';
import { formatCount, joinDetails } from '@muster/core/lib/text';
import type { Enrollment } from '@muster/core/training/enrollment';
import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Row } from '../../components/ui/Row';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLogs } from '../../sync/selectors';
import { resumeProgram } from '../programs/enrollment-actions';
import { selectProgramTitle } from '../programs/selectors';
import { FinishDialog } from './FinishDialog';

export function PausedProgramCard({ enrollment }: { enrollment: Enrollment }) {
  const dispatch = useAppDispatch();
  const title = useAppSelector((state) => selectProgramTitle(state, enrollment.programId));
  const logs = useAppSelector(selectLogs).filter((log) => log.enrollmentId === enrollment.id);
  const [isFinishing, setIsFinishing] = useState(false);
  const lastLog = logs.at(-1);

  return (
    <Card label="Paused">
      <ListRow
        icon="pause-outline"
        title={title}
        subtitle={joinDetails(
          `${formatCount(logs.length, 'workout')} logged`,
          lastLog && `last on ${formatDate(lastLog.date)}`,
        )}
      />
      <Row>
        <Button
          fill
          icon="play"
          label="Resume"
          accessibilityLabel={`Resume ${title}`}
          onPress={() => void dispatch(resumeProgram(enrollment))}
        />
        <Button
          variant="plain"
          label="Finish"
          accessibilityLabel={`Finish ${title}`}
          onPress={() => setIsFinishing(true)}
        />
      </Row>
      {isFinishing ? (
        <FinishDialog enrollment={enrollment} onClose={() => setIsFinishing(false)} />
      ) : null}
    </Card>
  );
}
