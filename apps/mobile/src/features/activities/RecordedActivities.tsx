import { joinDetails } from '@muster/core/lib/text';
import { SOURCE_NAMES } from '@muster/core/readiness/metric';
import { formatClock, formatDistance } from '@muster/core/units/format';
import { ACTIVITY_KIND_LABELS } from '@muster/core/wearables/activity-log';
import type { Outing } from '@muster/core/wearables/outings';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Row } from '../../components/ui/Row';
import { selectToday } from '../../store/app-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../sync/selectors';
import { saveRecords } from '../../sync/writes';
import { selectHasDraft } from '../workout/selectors';
import { ActivitySheet } from './ActivitySheet';
import { selectUnloggedOutings } from './selectors';

/** Keeps the day's workout within reach. The rest appear as these are logged or hidden. */
const MAX_VISIBLE_COUNT = 3;

function OutingRow({ outing }: { outing: Outing }) {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const isToday = useAppSelector(selectToday) === outing.date;
  const [openSheet, setOpenSheet] = useState<'log' | 'hide' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const { kind, distanceM, durationSec, startedAt, source } = outing;
  const startTime = dayjs(startedAt).format(isToday ? '[Today] HH:mm' : 'dddd HH:mm');
  const title = joinDetails(
    ACTIVITY_KIND_LABELS[kind],
    distanceM !== null && formatDistance(distanceM, units),
    formatClock(durationSec),
  );

  return (
    <>
      <ListRow
        title={title}
        subtitle={joinDetails(startTime, SOURCE_NAMES[source])}
        trailing={
          <Row gap="none">
            <IconButton
              icon="eye-off-outline"
              size={20}
              color="muted"
              label={`Hide: ${title}`}
              onPress={() => setOpenSheet('hide')}
            />
            <Button
              label="Log"
              accessibilityLabel={`Log: ${title}`}
              onPress={() => setOpenSheet('log')}
            />
          </Row>
        }
      />
      {openSheet === 'log' ? <ActivitySheet outing={outing} onClose={closeSheet} /> : null}
      {openSheet === 'hide' ? (
        <ConfirmDialog
          title="Hide this activity?"
          message="It will not be offered again, and it will not count toward your training load."
          confirmLabel="Hide it"
          onConfirm={() => void dispatch(saveRecords('activityDismissals', outing.records))}
          onCancel={closeSheet}
        />
      ) : null}
    </>
  );
}

export function RecordedActivities() {
  const outings = useAppSelector(selectUnloggedOutings);
  // The watch may be recording the open workout, whose own log will then cover the activity.
  const isWorkoutOpen = useAppSelector(selectHasDraft);
  if (outings.length === 0 || isWorkoutOpen) return null;

  const overflowCount = outings.length - MAX_VISIBLE_COUNT;
  return (
    <Card
      testID="recorded-activities"
      label="Recorded, not logged"
      accessory={overflowCount > 0 ? `${overflowCount} more` : undefined}
      gap="sm"
    >
      {outings.slice(0, MAX_VISIBLE_COUNT).map((outing) => (
        <OutingRow key={outing.id} outing={outing} />
      ))}
    </Card>
  );
}
