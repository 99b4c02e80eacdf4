import type { Message } from '@muster/core/chat/message';
import type { ReactNode } from 'react';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { CoachBadge } from './CoachBadge';
import { Timestamp } from './Timestamp';

interface MessageSummaryProps {
  message: Message;
  roomName?: string;
  onPress: () => void;
  /** The excerpt of the message. */
  children: ReactNode;
}

/** A message outside its thread: a search result or a pin. */
export function MessageSummary({ message, roomName, onPress, children }: MessageSummaryProps) {
  return (
    <Card label={roomName} gap="xs" onPress={onPress}>
      <Row>
        <Text variant="bodyStrong" numberOfLines={1}>
          {message.senderName}
        </Text>
        <CoachBadge userRole={message.senderRole} />
        <Timestamp message={message} />
      </Row>
      <Text color="muted" numberOfLines={3}>
        {children}
      </Text>
    </Card>
  );
}
