import type { Message } from '@muster/core/chat/message';
import { formatCount } from '@muster/core/lib/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../components/theme';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { formatContent } from '../format';
import { MessageSummary } from '../MessageSummary';

interface PinnedBarProps {
  /** Oldest first. */
  messages: readonly Message[];
  onShowMessage: (position: number) => void;
}

export function PinnedBar({ messages, onShowMessage }: PinnedBarProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const latestMessage = messages.at(-1);
  if (!latestMessage) return null;

  function showMessage({ position }: Message) {
    setIsSheetOpen(false);
    onShowMessage(position);
  }

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.bar}>
        <Row gap="md">
          <Icon name="pin" size={18} color="accent" />
          <Column fill>
            <Text variant="label" color="muted">
              {formatCount(messages.length, 'pinned message')}
            </Text>
            <Text variant="small" numberOfLines={1}>
              {formatContent(latestMessage)}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Row>
      </Touchable>
      {isSheetOpen ? (
        <Sheet title="Pinned messages" onClose={() => setIsSheetOpen(false)}>
          {messages.toReversed().map((message) => (
            <MessageSummary key={message.id} message={message} onPress={() => showMessage(message)}>
              {formatContent(message)}
            </MessageSummary>
          ))}
        </Sheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
