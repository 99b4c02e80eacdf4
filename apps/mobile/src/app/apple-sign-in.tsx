export { AppleReturnScreen as default } from '../features/account/sign-in/AppleReturnScreen';
