export { TeamDetailsScreen as default } from '../../../../../features/chat/rooms/TeamDetailsScreen';
