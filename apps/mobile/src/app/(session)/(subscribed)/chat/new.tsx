export { NewMessageScreen as default } from '../../../../features/chat/rooms/NewMessageScreen';
