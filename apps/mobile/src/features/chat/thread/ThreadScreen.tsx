import { revisionSchema } from '@muster/core/chat/message';
import type { Room } from '@muster/core/chat/room';
import { formatCount, joinDetails } from '@muster/core/lib/text';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { goBack } from '../../../components/navigation';
import { LoadingState } from '../../../components/ui/LoadingState';
import { Screen, screenContentStyle } from '../../../components/ui/Screen';
import { showToast } from '../../../components/ui/ToastHost';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { getErrorMessage } from '../../../sync/request-error';
import { loadThread } from '../actions/updates';
import { ConnectionBanner } from '../ConnectionBanner';
import { MissingRoomScreen } from '../rooms/MissingRoomScreen';
import type { ThreadAnchor } from '../state/actions';
import { selectRoom } from '../state/rooms-slice';
import { ClosedRoomFooter } from './ClosedRoomFooter';
import { Composer } from './Composer';
import { MessageActionsSheet } from './MessageActionsSheet';
import { MessageList, type MessageListHandle } from './MessageList';
import { PinnedBar } from './PinnedBar';
import { RoomMenuButton } from './RoomMenuButton';
import { UnsentMessages } from './UnsentMessages';
import { useThread } from './use-thread';

function describeRoom({ kind, memberIds, peer }: Room): string {
  if (kind === 'team') return joinDetails('Team', formatCount(memberIds.length, 'member'));
  return joinDetails(peer?.role === 'coach' && 'Coach', 'Direct message');
}

function RoomThread({ room, position }: { room: Room; position: number | undefined }) {
  const dispatch = useAppDispatch();
  const { view, errorMessage, retryLoad } = useThread(room.id, position);
  const listRef = useRef<MessageListHandle>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [replyToId, setReplyToId] = useState<string | null>(null);
  // Looked up on each render, so that a deletion also closes the sheet and clears the reply.
  const selectedMessage = view?.thread.messages.find(({ id }) => id === selectedId);
  const replyTo = view?.thread.messages.find(({ id }) => id === replyToId);
  const isClosed = room.kind === 'direct' && (room.peer === null || room.isPeerBlocked);

  function loadAnchor(anchor: ThreadAnchor | null) {
    dispatch(loadThread(room.id, anchor)).catch((error: unknown) =>
      showToast(getErrorMessage(error)),
    );
  }

  function showMessage(messagePosition: number) {
    loadAnchor({ kind: 'message', position: messagePosition });
  }

  const footer = isClosed ? (
    <ClosedRoomFooter room={room} />
  ) : (
    <Composer
      roomId={room.id}
      replyTo={replyTo}
      onClearReply={() => setReplyToId(null)}
      onSend={() => listRef.current?.showLatest()}
    />
  );

  return (
    <Screen
      eyebrow={describeRoom(room)}
      title={room.name}
      isCompact
      onBack={goBack}
      action={<RoomMenuButton room={room} />}
      isScrollable={false}
      footer={footer}
    >
      <ConnectionBanner />
      {view ? (
        <>
          <PinnedBar messages={view.thread.pinnedMessages} onShowMessage={showMessage} />
          <MessageList
            key={view.version}
            ref={listRef}
            room={room}
            view={view}
            onSelect={setSelectedId}
            onShowMessage={showMessage}
            onLoadAnchor={loadAnchor}
          />
        </>
      ) : (
        <ScrollView contentContainerStyle={screenContentStyle} keyboardShouldPersistTaps="handled">
          <LoadingState errorMessage={errorMessage} onRetry={retryLoad} />
          <UnsentMessages roomId={room.id} />
        </ScrollView>
      )}
      {selectedMessage ? (
        <MessageActionsSheet
          message={selectedMessage}
          onReply={() => setReplyToId(selectedMessage.id)}
          onClose={() => setSelectedId(null)}
        />
      ) : null}
    </Screen>
  );
}

export function ThreadScreen() {
  const params = useLocalSearchParams<{ roomId: string; position?: string }>();
  const room = useAppSelector((state) => selectRoom(state, params.roomId));
  const position = revisionSchema.safeParse(Number(params.position)).data;
  return room ? (
    <RoomThread key={room.id} room={room} position={position} />
  ) : (
    <MissingRoomScreen />
  );
}
