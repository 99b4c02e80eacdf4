import { formatCount, joinDetails } from '@muster/core/lib/text';
import { SOURCE_NAMES } from '@muster/core/readiness/metric';
import { listCoverage } from '@muster/core/wearables/coverage';
import {
  isVendor,
  type DeviceLink,
  type LinkStatus,
  type LinkableSource,
} from '@muster/core/wearables/device-link';
import type { HealthSource } from '@muster/core/wearables/health-source';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, type BadgeProps } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { Toggle } from '../../components/ui/Toggle';
import { selectToday } from '../../store/app-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { selectIsSyncing, selectIsUnavailable } from './devices-slice';
import { DisconnectSheet } from './DisconnectSheet';
import { checkAvailability } from './link-actions';
import { RepairRow } from './RepairRow';
import { selectLink, selectSourceMetrics } from './selectors';
import { SOURCE_DESCRIPTIONS, describeLinkProblem, formatSyncTime } from './source-descriptions';
import { useConnectSource } from './use-connect-source';

const STATUS_BADGES: Record<LinkStatus | 'unavailable', BadgeProps> = {
  connected: { label: 'Connected', tone: 'green' },
  error: { label: 'Error', tone: 'red' },
  denied: { label: 'Denied', tone: 'amber' },
  revoked: { label: 'Revoked', tone: 'amber' },
  unavailable: { label: 'Unavailable' },
};

function selectSubtitle(state: RootState, source: LinkableSource): string {
  const link = selectLink(state, source);
  if (!link) return SOURCE_DESCRIPTIONS[source].summary;
  if (selectIsSyncing(state, source)) return 'Syncing…';
  if (link.lastSyncAt === null) {
    return link.status === 'connected' ? 'Waiting for its first sync' : 'Never synced';
  }
  return joinDetails(
    `Last sync ${formatSyncTime(link.lastSyncAt, selectToday(state))}`,
    formatCount(selectSourceMetrics(state, source).length, 'day'),
  );
}

function CoverageBadges({ source }: { source: LinkableSource }) {
  const today = useAppSelector(selectToday);
  const metrics = useAppSelector((state) => selectSourceMetrics(state, source));
  return (
    <Row wrap gap="xs">
      {listCoverage(metrics, today).map(({ label, missingLabel, isReceived }) =>
        isReceived ? (
          <Badge key={label} icon="checkmark" label={label} />
        ) : (
          <Badge key={label} tone="amber" label={missingLabel} />
        ),
      )}
    </Row>
  );
}

function LinkDetails({ healthSource, link }: { healthSource: HealthSource; link: DeviceLink }) {
  const { source, status, lastSyncAt } = link;
  if (status === 'connected') return lastSyncAt ? <CoverageBadges source={source} /> : null;
  return (
    <RepairRow healthSource={healthSource} status={status}>
      <Column style={styles.problem}>
        <Text>{describeLinkProblem(source, status).message}</Text>
      </Column>
    </RepairRow>
  );
}

export function SourceCard({ healthSource }: { healthSource: HealthSource }) {
  const { source } = healthSource;
  const dispatch = useAppDispatch();
  const link = useAppSelector((state) => selectLink(state, source));
  const isUnavailable = useAppSelector((state) => selectIsUnavailable(state, source));
  const subtitle = useAppSelector((state) => selectSubtitle(state, source));
  const connect = useConnectSource(healthSource);
  const [isDisconnecting, setIsDisconnecting] = useState(false);

  useEffect(() => void dispatch(checkAvailability(healthSource)), [dispatch, healthSource]);

  const status = isUnavailable ? 'unavailable' : link?.status;
  // A vendor that withholds data still holds a grant, which only switching off revokes.
  const isOn = link !== undefined && (link.status !== 'denied' || isVendor(source));

  return (
    <Card testID={`source-${source}`}>
      <ListRow
        icon={SOURCE_DESCRIPTIONS[source].icon}
        title={SOURCE_NAMES[source]}
        badge={status ? <Badge {...STATUS_BADGES[status]} /> : null}
        subtitle={subtitle}
        trailing={
          <Toggle
            label={SOURCE_NAMES[source]}
            value={isOn || connect.isPending}
            isDisabled={connect.isPending || (isUnavailable && !isOn)}
            onChange={() => (isOn ? setIsDisconnecting(true) : connect.run())}
          />
        }
      />
      {isUnavailable ? (
        <Text color="muted">{SOURCE_DESCRIPTIONS[source].unavailableMessage}</Text>
      ) : null}
      {link && !isUnavailable ? <LinkDetails healthSource={healthSource} link={link} /> : null}
      <Notice tone="red" message={connect.errorMessage} />
      {isDisconnecting ? (
        <DisconnectSheet healthSource={healthSource} onClose={() => setIsDisconnecting(false)} />
      ) : null}
    </Card>
  );
}

// Below this width, the repair button wraps under the message.
const styles = StyleSheet.create({ problem: { flexGrow: 1, flexBasis: 160 } });
