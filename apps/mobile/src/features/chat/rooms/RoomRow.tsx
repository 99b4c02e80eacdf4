import type { Room } from '@muster/core/chat/room';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useServices } from '../../../session/context';
import { useAppSelector } from '../../../store/hooks';
import { Avatar } from '../Avatar';
import { CoachBadge } from '../CoachBadge';
import { formatPreview, formatUnreadCount } from '../format';
import { getThreadHref } from '../links';
import { selectHasFailedEntry } from '../state/outbox-slice';
import { Timestamp } from '../Timestamp';

export function RoomRow({ room }: { room: Room }) {
  const { userId } = useServices();
  const { name, peer, lastMessage, unreadCount } = room;
  const hasFailedEntry = useAppSelector((state) => selectHasFailedEntry(state, room.id));

  return (
    <Card onPress={() => router.push(getThreadHref(room.id))}>
      <Row gap="md">
        <Avatar name={name} isTeam={room.kind === 'team'} isCoach={peer?.role === 'coach'} />
        <Column fill gap="xs">
          <Row>
            <Text variant="bodyStrong" numberOfLines={1}>
              {name}
            </Text>
            <CoachBadge userRole={peer?.role} />
            {lastMessage ? <Timestamp message={lastMessage} /> : null}
          </Row>
          <Row>
            <Text
              color={unreadCount > 0 ? 'text' : 'muted'}
              numberOfLines={1}
              style={styles.preview}
            >
              {lastMessage ? formatPreview(lastMessage, room, userId) : 'No messages yet'}
            </Text>
            {hasFailedEntry ? <Badge tone="red" label="Not sent" /> : null}
            {unreadCount > 0 ? (
              <Badge tone="accent" label={formatUnreadCount(unreadCount)} />
            ) : null}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1 } });
