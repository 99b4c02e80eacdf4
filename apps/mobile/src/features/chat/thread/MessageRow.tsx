import type { Message } from '@muster/core/chat/message';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../../components/theme';
import { Column } from '../../../components/ui/Column';
import { Divider } from '../../../components/ui/Divider';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useServices } from '../../../session/context';
import { selectToday } from '../../../store/app-slice';
import { useAppSelector } from '../../../store/hooks';
import { Avatar } from '../Avatar';
import { CoachBadge } from '../CoachBadge';
import { formatSentDay } from '../format';
import { MessageBubble, type MessageHandlers } from './MessageBubble';
import type { ThreadRow } from './thread-rows';

const AVATAR_SIZE = 32;

function Separator({ label, color }: { label: string; color: ColorName }) {
  return (
    <Row gap="md" style={styles.separator}>
      <Column fill>
        <Divider />
      </Column>
      <Text variant="label" color={color}>
        {label}
      </Text>
      <Column fill>
        <Divider />
      </Column>
    </Row>
  );
}

function DaySeparator({ message }: { message: Message }) {
  return <Separator label={formatSentDay(message, useAppSelector(selectToday))} color="muted" />;
}

function SenderHeader({ message: { senderName, senderRole } }: { message: Message }) {
  return (
    <Row>
      <Avatar name={senderName} isCoach={senderRole === 'coach'} size={AVATAR_SIZE} />
      <Text variant="smallStrong" numberOfLines={1}>
        {senderName}
      </Text>
      <CoachBadge userRole={senderRole} />
    </Row>
  );
}

interface MessageRowProps extends ThreadRow, MessageHandlers {
  isTeam: boolean;
}

export function MessageRow({
  message,
  isFirstOfDay,
  isFirstOfGroup,
  anchorKind,
  isTeam,
  onSelect,
  onShowMessage,
}: MessageRowProps) {
  const isOwn = message.senderId === useServices().userId;
  const showsSender = isTeam && !isOwn;

  return (
    <View>
      {isFirstOfDay ? <DaySeparator message={message} /> : null}
      {anchorKind === 'unread' ? <Separator label="New messages" color="accent" /> : null}
      <View style={isFirstOfGroup ? styles.groupStart : styles.groupContinuation}>
        {showsSender && isFirstOfGroup ? <SenderHeader message={message} /> : null}
        <View style={showsSender && styles.indented}>
          <MessageBubble
            message={message}
            isOwn={isOwn}
            isHighlighted={anchorKind === 'message'}
            onSelect={onSelect}
            onShowMessage={onShowMessage}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  separator: { paddingTop: spacing.lg },
  groupStart: { paddingTop: spacing.md },
  groupContinuation: { paddingTop: spacing.xs },
  indented: { paddingLeft: AVATAR_SIZE + spacing.sm },
});
