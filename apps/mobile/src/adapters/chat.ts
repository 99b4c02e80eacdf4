import { Platform, Share } from 'react-native';
import type { ChatPorts } from '../ports/chat';
import { openChatSocket } from './chat-socket';
import { photoLibrary } from './photo-library';

export const chatAdapters: ChatPorts = {
  openChatSocket,
  photoLibrary,
  async shareText(text) {
    if (Platform.OS === 'web') {
      await navigator.clipboard.writeText(text);
      return 'copied';
    }
    await Share.share({ message: text });
    return 'shared';
  },
};
