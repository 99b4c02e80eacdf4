export { OAuthReturnScreen as default } from '../features/shell/OAuthReturnScreen';
