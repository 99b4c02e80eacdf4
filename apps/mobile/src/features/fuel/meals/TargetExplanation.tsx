import { areMacrosEqual, type Macros } from '@muster/core/fuel/macros';
import type { LocalDate } from '@muster/core/lib/dates';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { useSave } from '../../../hooks/use-save';
import { selectToday } from '../../../store/app-slice';
import { useAppSelector } from '../../../store/hooks';
import { storeProfileTarget } from './meal-actions';
import { selectProfileTarget, selectProfileTargetDescription } from './selectors';

export function TargetExplanation({ date, target }: { date: LocalDate; target: Macros }) {
  const today = useAppSelector(selectToday);
  const profileTarget = useAppSelector(selectProfileTarget);
  const description = useAppSelector(selectProfileTargetDescription);
  const save = useSave();
  const matchesProfile = profileTarget !== null && areMacrosEqual(target, profileTarget);

  if (date === today && !matchesProfile) {
    return (
      <Notice
        tone="info"
        message="Your profile changed after today’s first meal, so your new targets start tomorrow."
      >
        <Button
          label="Use them today"
          onPress={() => void save(storeProfileTarget(date), 'Targets updated')}
        />
      </Notice>
    );
  }
  return (
    <Text variant="small" color="muted">
      {matchesProfile ? description : 'These are the targets you had on this day.'}
    </Text>
  );
}
