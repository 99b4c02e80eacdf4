import type { ChatSocket, ChatSocketHandlers } from '../ports/chat';

export function openChatSocket(url: string, handlers: ChatSocketHandlers): ChatSocket {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = ({ data }) => handlers.onMessage(String(data));
  socket.onerror = () => handlers.onClose();
  socket.onclose = () => handlers.onClose();
  return socket;
}
