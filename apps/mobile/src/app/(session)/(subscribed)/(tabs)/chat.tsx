export { ChatScreen as default } from '../../../../features/chat/rooms/ChatScreen';
