import { findBestMax, type Max } from '@muster/core/training/max';
import { formatWeight } from '@muster/core/units/format';
import type { UnitSystem } from '@muster/core/units/units';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { goBack } from '../../components/navigation';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { FigureRow } from '../../components/ui/FigureRow';
import { RecordList } from '../../components/ui/RecordList';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../sync/selectors';
import { MissingDownloadState } from '../programs/MissingDownloadState';
import { buildMaxFigure, describeMax } from './descriptions';
import { MaxSheet } from './MaxSheet';
import { MaxTrend } from './MaxTrend';
import { selectLifts, type Lift } from './selectors';

function LiftSummary({ lift, units }: { lift: Lift; units: UnitSystem }) {
  const current = lift.maxes.at(-1);
  const best = findBestMax(lift.maxes);
  if (!current || !best) {
    return (
      <EmptyState
        icon="barbell-outline"
        title="No max yet"
        message="Add the most you can lift once, tested or estimated, and your workouts show the load for each set."
      />
    );
  }
  return (
    <Card>
      <FigureRow
        figures={[
          { label: 'Current', ...buildMaxFigure(current, units) },
          { label: 'Best', ...buildMaxFigure(best, units) },
        ]}
      />
      <MaxTrend lift={lift} units={units} />
    </Card>
  );
}

function LiftHistory({ lift }: { lift: Lift }) {
  const units = useAppSelector(selectUnits);
  const [sheet, setSheet] = useState<{ max?: Max } | null>(null);

  return (
    <Screen
      eyebrow="One-rep max"
      title={lift.name}
      onBack={goBack}
      isScrollable={false}
      footer={
        <Button variant="primary" icon="add" label="Add a max" onPress={() => setSheet({})} />
      }
    >
      <RecordList
        header={<LiftSummary lift={lift} units={units} />}
        records={lift.maxes.toReversed()}
        describeRecord={(max) => ({
          title: formatWeight(max.valueKg, units),
          subtitle: describeMax(max),
        })}
        onEdit={(max) => setSheet({ max })}
      />
      {sheet ? <MaxSheet lift={lift} max={sheet.max} onClose={() => setSheet(null)} /> : null}
    </Screen>
  );
}

export function LiftScreen() {
  const { movementId } = useLocalSearchParams();
  const lifts = useAppSelector(selectLifts);
  const lift = lifts.find((candidate) => candidate.movementId === movementId);
  if (lift) return <LiftHistory lift={lift} />;

  return (
    <Screen title="Max" onBack={goBack}>
      {lifts.length === 0 ? (
        <MissingDownloadState subject="the lifts" />
      ) : (
        <EmptyState
          icon="barbell-outline"
          title="This movement has no max"
          message="Muster keeps maxes for the main barbell lifts."
        >
          <Button label="See your maxes" onPress={() => router.dismissTo('/train?section=maxes')} />
        </EmptyState>
      )}
    </Screen>
  );
}
