import type { Message } from '@muster/core/chat/message';
import { canDeleteMessage, canModerate } from '@muster/core/chat/permissions';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../sync/selectors';
import { deleteMessage, setMessagePinned } from '../actions/message-actions';
import { ConfirmedButton } from '../ConfirmedButton';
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
        {formatContent(message)}
      </Text>
      <Notice tone="red" message={togglePin.errorMessage} />
      <Button icon="arrow-undo-outline" label="Reply" onPress={startReply} />
      {canModerate(user) ? (
        <Button
          icon="pin-outline"
          label={message.pinned ? 'Unpin' : 'Pin'}
          isLoading={togglePin.isPending}
          onPress={togglePin.run}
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
