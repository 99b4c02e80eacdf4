import type { ChatPorts } from '../ports/chat';

export const chatAdapters: ChatPorts = {};
