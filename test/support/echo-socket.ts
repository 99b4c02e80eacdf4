import type { Message, NewMessage } from '@muster/core/chat/message';
import type { Ports } from '@muster/mobile/ports/index';

export function createMessage(fields: Partial<Message> & { position: number }): Message {
  return {
    id: `message-${fields.position}`,
    roomId: 'room',
    revision: fields.position,
    senderId: null,
    senderName: 'Test Athlete',
    senderRole: 'athlete',
    text: `Message ${fields.position}`,
    photoUrl: null,
    photoAspectRatio: null,
    replyToId: null,
    quote: null,
    pinned: false,
    deleted: false,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

/** An in-memory chat socket that acknowledges every event and echoes `message.new`. */
export function createEchoServer(senderId: string | null = null) {
  const revisionsByRoomId = new Map<string, number>();

  function echoMessage({ id, roomId, text }: NewMessage): Message {
    const position = (revisionsByRoomId.get(roomId) ?? 0) + 1;
    revisionsByRoomId.set(roomId, position);
    return createMessage({ id, roomId, text, position, senderId });
  }

  const openChatSocket: Ports['openChatSocket'] = (_url, handlers) => {
    const socket = {
      isClosed: false,
      /** Simulates a connection that died without closing. */
      isSilent: false,
      emit: (event: object) => queueMicrotask(() => handlers.onMessage(JSON.stringify(event))),
      send(json: string) {
        if (socket.isSilent) return;
        const { type, requestId, message } = JSON.parse(json);
        if (type === 'message.send')
          socket.emit({ type: 'message.new', message: echoMessage(message) });
        socket.emit({ type: 'ack', requestId });
      },
      close() {
        socket.isClosed = true;
        queueMicrotask(handlers.onClose);
      },
    };
    echoServer.sockets.push(socket);
    queueMicrotask(echoServer.isReachable ? handlers.onOpen : handlers.onClose);
    return socket;
  };

  const echoServer = { openChatSocket, sockets: [], isReachable: true };
  return echoServer;
}
