export { LinkReturnScreen as default } from '../features/devices/LinkReturnScreen';
