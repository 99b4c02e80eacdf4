import { formatList, joinDetails } from '@muster/core/lib/text';
import { SOURCE_NAMES, type Source } from '@muster/core/readiness/metric';
import type { ReadinessReport } from '@muster/core/readiness/score';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing, tones } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { Divider } from '../../components/ui/Divider';
import { Icon } from '../../components/ui/Icon';
import { Ring } from '../../components/ui/Ring';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { selectLastSyncAt } from '../../sync/status-slice';
import { selectSourceLastSyncAt } from '../devices/selectors';
import { BAND_STYLES } from '../readiness/bands';
import { describePartialScore, describeUnknownScore } from '../readiness/descriptions';
import { selectHasExclusion, selectMetrics, selectTodayReadiness } from '../readiness/selectors';
import { FactorFigures } from './FactorFigures';

const NARROW_WINDOW_WIDTH = 360;

/** A source that is not linked on this phone reaches it through the server. */
function selectSyncTime(state: RootState, source: Source | undefined): string | null {
  if (source === undefined || source === 'manual') return null;
  const syncAt = selectSourceLastSyncAt(state, source) ?? selectLastSyncAt(state);
  // Formatted here, so that a pull within the same minute causes no render.
  return syncAt && dayjs(syncAt).format('HH:mm');
}

function ScoreRing({ report: { score, band } }: { report: ReadinessReport }) {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const { label, color, tone } = BAND_STYLES[band];
  return (
    <Ring
      size={isNarrow ? 104 : 140}
      fraction={(score ?? 0) / 100}
      color={color}
      label={score === null ? 'Readiness unknown' : `Readiness ${score}, ${band}`}
    >
      <Text variant={isNarrow ? 'title' : 'display'} allowFontScaling={false}>
        {score ?? '–'}
      </Text>
      <Text variant="label" color={tones[tone].color} allowFontScaling={false}>
        {label}
      </Text>
    </Ring>
  );
}

function SourceLink({ report }: { report: ReadinessReport }) {
  const { hrv, restingHr, sleep } = report.evidence;
  const sources = [...new Set([hrv, restingHr, sleep].flatMap((reading) => reading?.source ?? []))];
  const [mainSource] = sources;
  const syncTime = useAppSelector((state) => selectSyncTime(state, mainSource));
  const sourceNames = formatList(sources.map((source) => SOURCE_NAMES[source]));

  return (
    <Touchable onPress={() => router.push('/readiness')} style={styles.sourceLink}>
      <Row gap="xs">
        {mainSource ? (
          <Icon
            name={mainSource === 'manual' ? 'create-outline' : 'watch-outline'}
            size={16}
            color="muted"
          />
        ) : null}
        <Column fill>
          <Text variant="small" color="muted">
            {joinDetails(sourceNames, syncTime && `synced ${syncTime}`)}
          </Text>
        </Column>
        <Text variant="smallStrong">
          {report.score === null ? 'Details' : `Why ${report.score}?`}
        </Text>
        <Icon name="chevron-forward" size={16} />
      </Row>
    </Touchable>
  );
}

export function ReadinessCard() {
  const report = useAppSelector(selectTodayReadiness);
  const hasMetrics = useAppSelector((state) => selectMetrics(state).length > 0);
  const hasExclusion = useAppSelector((state) => selectHasExclusion(state, report.date));
  const unknown =
    report.score === null ? describeUnknownScore(report, { isToday: true, hasExclusion }) : null;
  const partialNote = describePartialScore(report);
  const hasEntry = report.evidence.dayMetrics.some(({ source }) => source === 'manual');

  return (
    <Card testID="readiness-card">
      <Row gap="md">
        <ScoreRing report={report} />
        {unknown ? (
          <Column fill gap="xs">
            <Text variant="bodyStrong">{unknown.title}</Text>
            <Text variant="small" color="muted">
              {unknown.message}
            </Text>
          </Column>
        ) : (
          <Column fill gap="sm">
            <FactorFigures report={report} />
          </Column>
        )}
      </Row>
      {partialNote ? (
        <Text variant="small" color="muted">
          {partialNote}
        </Text>
      ) : null}
      {unknown ? (
        <Row>
          <Button
            fill
            label={hasEntry ? 'Edit this morning' : 'Enter this morning'}
            onPress={() => router.push('/morning')}
          />
          <Button label="Devices" onPress={() => router.push('/devices')} />
        </Row>
      ) : null}
      {hasMetrics ? (
        <>
          <Divider />
          <SourceLink report={report} />
        </>
      ) : null}
    </Card>
  );
}

// The touch target extends into the card's padding.
const styles = StyleSheet.create({ sourceLink: { marginVertical: -spacing.md } });
