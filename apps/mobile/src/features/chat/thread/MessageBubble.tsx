import type { Message } from '@muster/core/chat/message';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../components/theme';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { formatContent, formatSentTime } from '../format';
import { Bubble, BubblePhoto, BubbleText } from './Bubble';
import { PhotoViewer } from './PhotoViewer';
import { QuoteBlock } from './QuoteBlock';
import { RemotePhoto } from './RemotePhoto';

export interface MessageHandlers {
  /** Opens the message's actions. */
  onSelect: (messageId: string) => void;
  onShowMessage: (position: number) => void;
}

interface MessageBubbleProps extends MessageHandlers {
  message: Message;
  isOwn: boolean;
  isHighlighted: boolean;
}

export function MessageBubble({
  message,
  isOwn,
  isHighlighted,
  onSelect,
  onShowMessage,
}: MessageBubbleProps) {
  const { quote, photoUrl, photoAspectRatio, pinned } = message;
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const senderName = isOwn ? 'You' : message.senderName;
  const time = formatSentTime(message);
  const selectMessage = () => onSelect(message.id);

  return (
    <Bubble isOwn={isOwn} hasPhoto={photoUrl !== null} isHighlighted={isHighlighted}>
      {quote ? (
        <Touchable
          aria-label={`In reply to ${quote.senderName}: ${formatContent(quote)}`}
          onPress={() => onShowMessage(quote.position)}
          onLongPress={selectMessage}
          style={styles.quote}
        >
          <QuoteBlock title={quote.senderName} text={formatContent(quote)} />
        </Touchable>
      ) : null}
      {message.replyToId && !quote ? (
        <Text variant="small" color="muted" style={styles.quote}>
          In reply to a deleted message
        </Text>
      ) : null}
      {photoUrl ? (
        <Touchable
          aria-label={`Open photo from ${message.senderName}`}
          onPress={() => setIsViewerOpen(true)}
          onLongPress={selectMessage}
        >
          <BubblePhoto aspectRatio={photoAspectRatio ?? 1}>
            <RemotePhoto url={photoUrl} contentFit="cover" />
          </BubblePhoto>
        </Touchable>
      ) : null}
      <Touchable
        aria-label={`${senderName}: ${formatContent(message)}, ${time}${pinned ? ', pinned' : ''}`}
        accessibilityHint="Opens the actions for this message"
        onPress={selectMessage}
        onLongPress={selectMessage}
      >
        <BubbleText text={message.text} status={time} isPinned={pinned} />
      </Touchable>
      {photoUrl && isViewerOpen ? (
        <PhotoViewer url={photoUrl} onClose={() => setIsViewerOpen(false)} />
      ) : null}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  quote: { paddingTop: spacing.sm, paddingBottom: spacing.xs, paddingHorizontal: spacing.md },
});
