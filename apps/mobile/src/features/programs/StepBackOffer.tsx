import { findStepBack, restartFromWeek } from '@muster/core/training/plan-changes';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveEnrollment } from './enrollment-actions';
import { selectActivePlan } from './selectors';

export function StepBackOffer() {
  const dispatch = useAppDispatch();
  const plan = useAppSelector(selectActivePlan);
  const stepBack = plan && findStepBack(plan.schedule, plan.inputs);
  if (!stepBack) return null;

  const { enrollment, inputs } = plan;
  const acceptOffer = () => void dispatch(saveEnrollment(restartFromWeek(inputs, stepBack.week)));
  const declineOffer = () =>
    void dispatch(saveEnrollment({ ...enrollment, stepBackDeclinedDate: inputs.today }));

  return (
    <Card label="Back after a break">
      <Text>
        {`You have logged no training for ${stepBack.breakDayCount} days. Repeating from week ${stepBack.week} eases you back in, and your history stays.`}
        {enrollment.eventDate
          ? ' Move your event date too if you can, or more workouts will be left out.'
          : ''}
      </Text>
      <Row>
        <Button fill label="Step back" onPress={acceptOffer} />
        <Button fill label="Carry on" onPress={declineOffer} />
      </Row>
    </Card>
  );
}
