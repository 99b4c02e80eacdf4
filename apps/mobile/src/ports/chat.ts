export interface ChatPorts {}
