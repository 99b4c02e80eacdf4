import type { Room } from '@muster/core/chat/room';
import { router } from 'expo-router';
import { useState } from 'react';
import { ActionButton } from '../../../components/ui/ActionButton';
import { IconButton } from '../../../components/ui/IconButton';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAppDispatch } from '../../../store/hooks';
import { setPeerBlocked } from '../actions/room-actions';
import { getDetailsHref } from '../links';

function BlockSheet({ room, onClose }: { room: Room; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const blockPeer = useAsyncAction(() => dispatch(setPeerBlocked(room.id, true)).then(onClose));

  return (
    <Sheet title={room.name} onClose={onClose}>
      <Text color="muted">
        Blocking stops direct messages between you until you unblock. They are not told, and you
        still see each other in your teams.
      </Text>
      <ActionButton variant="danger" icon="ban" label="Block direct messages" action={blockPeer} />
    </Sheet>
  );
}

export function RoomMenuButton({ room }: { room: Room }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (room.kind === 'team') {
    return (
      <IconButton
        isRaised
        icon="people-outline"
        size={20}
        label="Team details"
        onPress={() => router.push(getDetailsHref(room.id))}
      />
    );
  }
  return (
    <>
      {room.peer && !room.isPeerBlocked ? (
        <IconButton
          isRaised
          icon="ellipsis-horizontal"
          size={20}
          label="Conversation options"
          onPress={() => setIsSheetOpen(true)}
        />
      ) : null}
      {isSheetOpen ? <BlockSheet room={room} onClose={() => setIsSheetOpen(false)} /> : null}
    </>
  );
}
