import type { Message } from '@muster/core/chat/message';
import { canDeleteMessage, canModerate } from '@muster/core/chat/permissions';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Button } from '../../../components/ui/Button';
import { ConfirmedButton } from '../../../components/ui/ConfirmedButton';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../sync/selectors';
import { deleteMessage, setMessagePinned } from '../actions/message-actions';
import { formatContent } from '../format';

interface MessageActionsSheetProps {
  message: Message;
  onReply: () => void;
  onClose: () => void;
}

export function MessageActionsSheet({ message, onReply, onClose }: MessageActionsSheetProps) {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const togglePin = useAsyncAction(() =>
    dispatch(setMessagePinned(message.id, !message.pinned)).then(onClose),
  );

  function startReply() {
    onClose();
    onReply();
  }

  return (
    <Sheet
      title={message.senderId === user.id ? 'Your message' : message.senderName}
      onClose={onClose}
    >
      <Text selectable color="muted" numberOfLines={6}>
        {message.text || formatContent(message)}
      </Text>
      <Button icon="arrow-undo-outline" label="Reply" onPress={startReply} />
      {canModerate(user) ? (
        <ActionButton
          icon="pin-outline"
          label={message.pinned ? 'Unpin' : 'Pin'}
          action={togglePin}
        />
      ) : null}
      {canDeleteMessage(user, message) ? (
        <ConfirmedButton
          variant="danger"
          icon="trash-outline"
          label="Delete"
          title="Delete this message?"
          message="It is removed for everyone in the conversation. This cannot be undone."
          confirmLabel="Delete for everyone"
          action={() => dispatch(deleteMessage(message.id))}
        />
      ) : null}
    </Sheet>
  );
}
