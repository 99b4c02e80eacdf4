import type { Room } from '@muster/core/chat/room';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Text } from '../../../components/ui/Text';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAppDispatch } from '../../../store/hooks';
import { setPeerBlocked } from '../actions/room-actions';

/** Replaces the composer in a direct room whose other member is blocked or deleted. */
export function ClosedRoomFooter({ room }: { room: Room }) {
  const dispatch = useAppDispatch();
  const unblockPeer = useAsyncAction(() => dispatch(setPeerBlocked(room.id, false)));

  return (
    <>
      <Text color="muted" align="center">
        {room.peer ? `You blocked direct messages from ${room.name}.` : 'This account was deleted.'}
      </Text>
      {room.peer ? <ActionButton label="Unblock" action={unblockPeer} /> : null}
    </>
  );
}
